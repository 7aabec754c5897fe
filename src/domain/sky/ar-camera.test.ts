import { createAxisRotation, multiplyQuaternions } from '../math/quaternion';
import {
  computePointerAngleDeg,
  createArCamera,
  DEFAULT_CALIBRATION,
  dragCalibration,
  pinchCalibration,
} from './ar-camera';
import { toAttitude } from './attitude';
import { projectDirection, toDirectionVector } from './camera-projection';

const SIZE = { width: 400, height: 800 };
const CENTER = { x: expect.closeTo(200), y: expect.closeTo(400) };
const UPRIGHT_READING = { qx: Math.SQRT1_2, qy: 0, qz: 0, qw: Math.SQRT1_2, interfaceOrientation: 0 };

const createAttitude = (azimuthDeg, altitudeDeg, rollDeg = 0) =>
  [
    createAxisRotation('z', -azimuthDeg),
    createAxisRotation('x', 90 + altitudeDeg),
    createAxisRotation('z', rollDeg),
  ].reduce(multiplyQuaternions);

const createCamera = (attitude, calibration = DEFAULT_CALIBRATION, declinationDeg = 0) =>
  createArCamera(attitude, declinationDeg, calibration, SIZE);

const project = (camera, azimuthDeg, altitudeDeg) =>
  projectDirection(camera, toDirectionVector({ azimuthDeg, altitudeDeg }));

describe('toAttitude', () => {
  it.each([
    ['android', 0],
    ['ios', 270],
  ])('centers the body straight ahead of an upright phone on %s', (platform, azimuthDeg) => {
    expect(project(createCamera(toAttitude(UPRIGHT_READING, platform)), azimuthDeg, 0)).toEqual(CENTER);
  });

  it.each([
    ['android', { qx: 0.5, qy: -0.5, qz: 0.5, qw: 0.5 }],
    ['ios', { qx: 0, qy: -Math.SQRT1_2, qz: -Math.SQRT1_2, qw: 0 }],
  ])('centers the eastern horizon for a phone that faces east on %s', (platform, reading) => {
    const attitude = toAttitude({ ...reading, interfaceOrientation: 0 }, platform);

    expect(project(createCamera(attitude), 90, 0)).toEqual(CENTER);
  });

  it('keeps the sky up in an interface that has turned with the device', () => {
    const { x, y, z, w } = createAttitude(0, 0, 90);
    const attitude = toAttitude({ qx: x, qy: z, qz: -y, qw: w, interfaceOrientation: 90 }, 'android');

    expect(createCamera(attitude).up.z).toBeCloseTo(1);
  });

  it('returns null before the first sample', () => {
    expect(toAttitude({ ...UPRIGHT_READING, qx: 0, qw: 0 }, 'ios')).toBeNull();
  });
});

describe('createArCamera', () => {
  it('adds an east declination to the magnetic heading', () => {
    expect(project(createCamera(createAttitude(30, 0), DEFAULT_CALIBRATION, 12), 42, 0)).toEqual(CENTER);
  });

  it('puts half the field of view at the top edge', () => {
    expect(project(createCamera(createAttitude(0, 0)), 0, 33.5).y).toBeCloseTo(0);
  });

  it('moves the overlay smoothly through the zenith', () => {
    const [before, after] = [89.9, 90.1].map((altitudeDeg) =>
      project(createCamera(createAttitude(0, altitudeDeg)), 90, 80),
    );

    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(2.5);
  });
});

describe('calibration', () => {
  it.each([
    ['level', 0, 0, { x: 12, y: -9 }],
    ['raised', 50, 0, { x: -12, y: 9 }],
    ['held sideways', 0, 90, { x: 0, y: 12 }],
  ])('follows the finger with the phone %s', (_title, altitudeDeg, rollDeg, dragPx) => {
    const attitude = createAttitude(100, altitudeDeg, rollDeg);
    const calibration = dragCalibration(DEFAULT_CALIBRATION, createCamera(attitude), dragPx);

    expect(project(createCamera(attitude, calibration), 100, altitudeDeg)).toEqual({
      x: expect.closeTo(200 + dragPx.x, 0),
      y: expect.closeTo(400 + dragPx.y, 0),
    });
  });

  it('scales the overlay with a pinch', () => {
    const measureOffsetPx = (calibration) =>
      project(createCamera(createAttitude(0, 0), calibration), 10, 0).x - 200;

    expect(measureOffsetPx(pinchCalibration(DEFAULT_CALIBRATION, 1.2))).toBeCloseTo(
      1.2 * measureOffsetPx(DEFAULT_CALIBRATION),
    );
  });

  it('limits the field of view', () => {
    expect(pinchCalibration(DEFAULT_CALIBRATION, 100).fieldOfViewDeg).toBe(35);
  });
});

describe('computePointerAngleDeg', () => {
  const computeAngleDeg = (azimuthDeg, altitudeDeg) =>
    computePointerAngleDeg(
      createCamera(createAttitude(0, 0)),
      toDirectionVector({ azimuthDeg, altitudeDeg }),
      { x: 0, y: 0, ...SIZE },
    );

  it.each([
    ['to the right', 60, 0, 90],
    ['behind on the left', 200, 0, -90],
    ['overhead', 0, 80, 0],
  ])('points toward a target %s', (_title, azimuthDeg, altitudeDeg, expectedDeg) => {
    expect(computeAngleDeg(azimuthDeg, altitudeDeg)).toBeCloseTo(expectedDeg);
  });

  it('returns null for a target in view', () => {
    expect(computeAngleDeg(5, 5)).toBeNull();
  });
});
