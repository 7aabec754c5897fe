import {
  type AstroTime,
  Body as EngineBody,
  DefineStar,
  GeoMoon,
  GeoVector,
  KM_PER_AU,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  type Vector,
} from 'astronomy-engine';

import { toRadians } from '../math/angles';
import { type ChebyshevSeries, evaluateChebyshevSeries, fitChebyshevSeries } from '../math/chebyshev';
import { DAY_MS } from '../time/durations';
import type { Body, Vector3 } from '../types';
import { computeEarthRotationRad, toAstroTime } from './time-scales';

interface Ephemeris {
  segmentDurationMs: number;
  termCount: number;
  computeJ2000Vector: (time: AstroTime) => Vector;
  segments: Map<number, ChebyshevSeries>;
}

/** Holds 11 years of the moon, so a repeated five-year search fits no segment twice. */
const MAX_SEGMENT_COUNT = 256;

const GALACTIC_CENTER = { rightAscensionDeg: 266.4, declinationDeg: -28.94, distanceLightYears: 26_000 };

DefineStar(
  EngineBody.Star1,
  GALACTIC_CENTER.rightAscensionDeg / 15,
  GALACTIC_CENTER.declinationDeg,
  GALACTIC_CENTER.distanceLightYears,
);

const EPHEMERIDES: Record<Body, Ephemeris> = {
  sun: {
    segmentDurationMs: 32 * DAY_MS,
    termCount: 8,
    computeJ2000Vector: (time) => GeoVector(EngineBody.Sun, time, true),
    segments: new Map(),
  },
  moon: { segmentDurationMs: 16 * DAY_MS, termCount: 14, computeJ2000Vector: GeoMoon, segments: new Map() },
  galacticCenter: {
    segmentDurationMs: 32 * DAY_MS,
    termCount: 4,
    computeJ2000Vector: (time) => GeoVector(EngineBody.Star1, time, true),
    segments: new Map(),
  },
};

/** Precesses to the equator of date, then moves the origin from the equinox to the rotation origin. */
const computeIntermediateVectorKm = (ephemeris: Ephemeris, timeMs: number): Vector3 => {
  const time = toAstroTime(timeMs);
  const { x, y, z } = RotateVector(Rotation_EQJ_EQD(time), ephemeris.computeJ2000Vector(time));
  const originOffsetRad = toRadians(SiderealTime(time) * 15) - computeEarthRotationRad(timeMs);
  const cos = Math.cos(originOffsetRad);
  const sin = Math.sin(originOffsetRad);
  return { x: (x * cos + y * sin) * KM_PER_AU, y: (y * cos - x * sin) * KM_PER_AU, z: z * KM_PER_AU };
};

const fitSegment = (ephemeris: Ephemeris, segmentIndex: number): ChebyshevSeries => {
  const { segments, segmentDurationMs, termCount } = ephemeris;
  const series = fitChebyshevSeries(
    (argument) =>
      computeIntermediateVectorKm(ephemeris, (segmentIndex + (argument + 1) / 2) * segmentDurationMs),
    termCount,
  );
  if (segments.size >= MAX_SEGMENT_COUNT) segments.delete(segments.keys().next().value!);
  segments.set(segmentIndex, series);
  return series;
};

/**
 * Returns the apparent geocentric vector in the celestial intermediate frame: z is the true pole of date,
 * and the Earth rotation angle turns x to the Greenwich meridian. The value comes from a cached Chebyshev
 * fit to astronomy-engine.
 */
export const computeGeocentricVectorKm = (body: Body, timeMs: number): Vector3 => {
  const ephemeris = EPHEMERIDES[body];
  const position = timeMs / ephemeris.segmentDurationMs;
  const segmentIndex = Math.floor(position);
  const series = ephemeris.segments.get(segmentIndex) ?? fitSegment(ephemeris, segmentIndex);
  return evaluateChebyshevSeries(series, 2 * (position - segmentIndex) - 1);
};
