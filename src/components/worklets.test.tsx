import { clamp } from '@/domain/math/numbers';
import {
  computePointerAngleDeg,
  createArCamera,
  dragCalibration,
  pinchCalibration,
} from '@/domain/sky/ar-camera';
import { toAttitude } from '@/domain/sky/attitude';

import { drawSky } from './sky/draw-sky';
import { computeViewUniforms } from './sky/milky-way-shader';

jest.mock('@shopify/react-native-skia', () => ({ PaintStyle: {}, PointMode: {} }));

/** The functions that gestures and derived values call on the UI thread. */
const ENTRY_POINTS = {
  clamp,
  computePointerAngleDeg,
  computeViewUniforms,
  createArCamera,
  dragCalibration,
  drawSky,
  pinchCalibration,
  toAttitude,
};

/** Lists the captured values that throw on a phone's UI thread, although they work in Jest and in a browser. */
const listUnusableCaptures = (value, path) => {
  if (value === undefined) return [`${path} is captured before its definition`];
  if (typeof value !== 'function') return [];
  if (!value.__workletHash) return [`${path} is not a worklet`];
  return Object.entries(value.__closure).flatMap(([name, captured]) =>
    listUnusableCaptures(captured, `${path} > ${name}`),
  );
};

it.each(Object.entries(ENTRY_POINTS))('can run %s on the UI thread', (name, entryPoint) => {
  expect(listUnusableCaptures(entryPoint, name)).toEqual([]);
});
