import { unprojectFromViewport } from '@/domain/geodesy/map-camera';

import { listCoveredRects } from './covered-rects';
import { layOutEventLabels } from './event-label-layout';
import { selectLabeledPoints } from './point-label-layout';

const PIN = { lat: 0, lon: 0 };
const FRAME = {
  camera: { center: PIN, zoom: 12, bearingDeg: 0, pitchDeg: 0 },
  viewport: { width: 400, height: 400, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
};

const getCoordinatesAt = (x, y) => unprojectFromViewport(FRAME.camera, FRAME.viewport, { x, y });

describe('layOutEventLabels', () => {
  const computeRadiiPx = (azimuthsDeg, obstacles = {}) =>
    layOutEventLabels(FRAME, {
      pin: PIN,
      azimuthsDeg,
      labelWidthPx: 52,
      obstacles: { pins: [PIN], controlRects: [], ...obstacles },
    }).radiiPx;

  it('separates two labels on one line by at least their width', () => {
    const [firstPx, secondPx] = computeRadiiPx([90, 90]);
    expect(Math.abs(firstPx - secondPx)).toBeGreaterThanOrEqual(52);
  });

  it('omits a label whose whole line is under a control', () => {
    const controlRects = [{ x: 200, y: 0, width: 200, height: 400 }];
    expect(computeRadiiPx([90], { controlRects })).toEqual([null]);
  });

  it('moves a label out from under the secondary pin', () => {
    const [preferredPx] = computeRadiiPx([90]);
    const [movedPx] = computeRadiiPx([90], { pins: [PIN, getCoordinatesAt(200 + preferredPx, 210)] });
    expect(Math.abs(movedPx - preferredPx)).toBeGreaterThan(26 + 14);
  });
});

describe('selectLabeledPoints', () => {
  const selectPoints = (points, controlRects = []) =>
    selectLabeledPoints(
      FRAME,
      points,
      () => ({ x: -30, y: 6, width: 60, height: 20 }),
      listCoveredRects(FRAME, { pins: [PIN], controlRects }),
    );

  it('labels the earlier of two close points', () => {
    const points = [getCoordinatesAt(100, 100), getCoordinatesAt(120, 105)];
    expect(selectPoints(points)).toEqual([points[0]]);
  });

  it('labels the point that the pin stands on', () => {
    expect(selectPoints([PIN])).toEqual([PIN]);
  });

  it.each([
    ['under a control', 350, 50],
    ['under the map’s credit', 60, 365],
    ['across the edge of the map', 390, 250],
  ])('omits a label %s', (_title, x, y) => {
    expect(selectPoints([getCoordinatesAt(x, y)], [{ x: 340, y: 0, width: 44, height: 132 }])).toEqual([]);
  });
});
