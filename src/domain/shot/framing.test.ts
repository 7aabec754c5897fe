import { projectDirection, toDirectionVector } from '../sky/camera-projection';
import { computeAim, createShotCamera } from './framing';
import { computeFieldOfView, DEFAULT_LENS, lensSchema } from './lens';

const PORTRAIT_LENS = { ...DEFAULT_LENS, orientation: 'portrait' };

const listFramedPositions = (camera, positions) =>
  positions.filter((position) => {
    const { x, y } = projectDirection(camera, toDirectionVector(position));
    return Math.abs(x - camera.width / 2) < camera.frameWidth / 2 && y > 0 && y < camera.height;
  });

describe('lensSchema', () => {
  it('reads a stored lens without an orientation as landscape', () => {
    expect(lensSchema.parse({ focalLengthMm: 600, sensorFormat: 'apsC' }).orientation).toBe('landscape');
  });
});

describe('computeFieldOfView', () => {
  it.each([
    ['landscape', 39.6, 27],
    ['portrait', 27, 39.6],
  ])('gives 50 mm on full frame in %s %d° by %d°', (orientation, widthDeg, heightDeg) => {
    expect(computeFieldOfView({ focalLengthMm: 50, sensorFormat: 'fullFrame', orientation })).toEqual({
      widthDeg: expect.closeTo(widthDeg, 1),
      heightDeg: expect.closeTo(heightDeg, 1),
    });
  });
});

describe('createShotCamera', () => {
  it.each([
    ['a landscape frame to the width', DEFAULT_LENS, { frameWidth: 360, height: 240 }],
    ['a portrait frame to the height', PORTRAIT_LENS, { frameWidth: 192, height: 288 }],
  ])('fits %s', (_title, lens, expected) => {
    expect(createShotCamera(lens, { azimuthDeg: 0, altitudeDeg: 0 }, 360, 288)).toMatchObject(expected);
  });
});

describe('computeAim', () => {
  it.each([14, 300, 800])(
    'frames the disc and a top on the other side of north at %i mm',
    (focalLengthMm) => {
      const lens = { ...DEFAULT_LENS, focalLengthMm };
      const disc = { azimuthDeg: 359.5, altitudeDeg: 3 };
      const top = { azimuthDeg: 0.7, altitudeDeg: 2.8 };
      const camera = createShotCamera(lens, computeAim(lens, disc, top), 360, 240);
      expect(listFramedPositions(camera, [disc, top])).toEqual([disc, top]);
    },
  );

  it('frames a tower 4° high from base to top in portrait at 300 mm', () => {
    const base = { azimuthDeg: 90, altitudeDeg: 0 };
    const top = { azimuthDeg: 90, altitudeDeg: 4 };
    const camera = createShotCamera(PORTRAIT_LENS, computeAim(PORTRAIT_LENS, top, top), 360, 240);
    expect(listFramedPositions(camera, [base, top])).toEqual([base, top]);
  });
});
