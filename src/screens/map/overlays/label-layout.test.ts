import { layOutLabels } from './label-layout';

const PIN = { lat: 0, lon: 0 };

const layOut = (azimuthsDeg, controlRects = []) =>
  layOutLabels({
    pin: PIN,
    azimuthsDeg,
    labelWidthPx: 52,
    camera: { center: PIN, zoom: 12, bearingDeg: 0, pitchDeg: 0 },
    viewport: { width: 400, height: 400, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
    controlRects,
  });

describe('layOutLabels', () => {
  it('separates two labels on one line by at least their width', () => {
    const [firstPx, secondPx] = layOut([90, 90]);

    expect(Math.abs(firstPx - secondPx)).toBeGreaterThanOrEqual(52);
  });

  it('omits a label whose whole line is under a control', () => {
    expect(layOut([90], [{ x: 200, y: 0, width: 200, height: 400 }])).toEqual([null]);
  });
});
