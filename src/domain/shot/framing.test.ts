import { projectDirection, toDirectionVector } from '../sky/camera-projection';
import { computeAim, createShotCamera } from './framing';
import { computeFieldOfView } from './lens';

describe('computeFieldOfView', () => {
  it('gives 39.6° by 27.0° for 50 mm on full frame', () => {
    expect(computeFieldOfView({ focalLengthMm: 50, sensorFormat: 'fullFrame' })).toEqual({
      widthDeg: expect.closeTo(39.6, 1),
      heightDeg: expect.closeTo(27, 1),
    });
  });
});

describe('computeAim', () => {
  it.each([14, 300, 800])(
    'frames the disc and a top on the other side of north at %i mm',
    (focalLengthMm) => {
      const lens = { focalLengthMm, sensorFormat: 'fullFrame' };
      const disc = { azimuthDeg: 359.5, altitudeDeg: 3 };
      const top = { azimuthDeg: 0.7, altitudeDeg: 2.8 };
      const camera = createShotCamera(lens, computeAim(lens, disc, top), 360);
      const points = [disc, top].map((position) => projectDirection(camera, toDirectionVector(position)));
      expect(points.filter(({ x, y }) => x > 0 && x < 360 && y > 0 && y < 240)).toHaveLength(2);
    },
  );
});
