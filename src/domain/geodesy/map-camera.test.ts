import fc from 'fast-check';

import { computeFittingCamera, projectToViewport, unprojectFromViewport } from './map-camera';

const VIEWPORT = { width: 400, height: 800, insets: { top: 100, right: 0, bottom: 300, left: 0 } };
const CAMERA = { center: { lat: 0, lon: 0 }, zoom: 0, bearingDeg: 0, pitchDeg: 0 };

describe('projectToViewport', () => {
  it('draws the center in the middle of the clear area', () => {
    expect(projectToViewport(CAMERA, VIEWPORT, CAMERA.center)).toEqual({ x: 200, y: 300 });
  });

  it('draws east at the top when the bearing is 90°', () => {
    const point = projectToViewport({ ...CAMERA, bearingDeg: 90 }, VIEWPORT, { lat: 0, lon: 90 });

    expect(point).toEqual({ x: expect.closeTo(200), y: expect.closeTo(300 - 128) });
  });

  it('inverts unprojectFromViewport for any bearing and pitch', () => {
    const integerUpTo = (max) => fc.integer({ min: 0, max });
    fc.assert(
      fc.property(
        integerUpTo(359),
        integerUpTo(60),
        integerUpTo(400),
        integerUpTo(800),
        (bearingDeg, pitchDeg, x, y) => {
          const camera = { center: { lat: 60, lon: 179.99 }, zoom: 9, bearingDeg, pitchDeg };

          const point = projectToViewport(
            camera,
            VIEWPORT,
            unprojectFromViewport(camera, VIEWPORT, { x, y }),
          );

          expect(point).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
        },
      ),
    );
  });
});

describe('computeFittingCamera', () => {
  it('centers two points across the antimeridian between them', () => {
    const { center } = computeFittingCamera(
      [
        { lat: 0, lon: 178 },
        { lat: 0, lon: -176 },
      ],
      VIEWPORT,
    );

    expect(center.lon).toBeCloseTo(-179);
  });
});
