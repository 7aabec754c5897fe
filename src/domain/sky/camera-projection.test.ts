import {
  computeFocalLengthPx,
  createLevelBasis,
  projectDirection,
  toDirectionVector,
} from './camera-projection';

const createCamera = (azimuthDeg, altitudeDeg) => ({
  ...createLevelBasis({ azimuthDeg, altitudeDeg }),
  focalLengthPx: computeFocalLengthPx(400, 90),
  width: 400,
  height: 300,
});

const projectPosition = (camera, azimuthDeg, altitudeDeg) =>
  projectDirection(camera, toDirectionVector({ azimuthDeg, altitudeDeg }));

describe('projectDirection', () => {
  it.each([
    ['the aim to the center', [123, 40], [123, 40], 200, 150],
    ['half the field of view clockwise to the right edge', [350, 0], [35, 0], 400, 150],
    ['a higher altitude upward', [90, 10], [90, 55], 200, -50],
  ])('projects %s', (_title, aim, position, x, y) => {
    expect(projectPosition(createCamera(...aim), ...position)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it('returns null behind the camera', () => {
    expect(projectPosition(createCamera(0, 0), 180, 0)).toBeNull();
  });
});
