import { DEGREES_PER_RADIAN } from '../math/angles';
import type { Body, Observer, TimedPosition, TimeRange } from '../types';
import { toApparentAltitudeDeg } from './refraction';
import { computeTopocentricVectorKm, createSite, type Site } from './site';

/** Computes a position for a prepared site. Use it in loops, and computePosition elsewhere. */
export const computeSitePosition = (
  body: Body,
  site: Site,
  timeMs: number,
  refraction: boolean,
): TimedPosition => {
  const { x, y, z } = computeTopocentricVectorKm(body, site, timeMs);
  const altitudeDeg = Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN;
  return {
    timeMs,
    azimuthDeg: (Math.atan2(x, y) * DEGREES_PER_RADIAN + 360) % 360,
    altitudeDeg: refraction ? toApparentAltitudeDeg(altitudeDeg) : altitudeDeg,
  };
};

/** Returns the topocentric position. The altitude is geometric when `observer.refraction` is false. */
export const computePosition = (body: Body, observer: Observer, timeMs: number): TimedPosition =>
  computeSitePosition(body, createSite(observer), timeMs, observer.refraction);

/** Samples `pointCount` evenly spaced positions, both ends of `range` included. */
export const computePath = (
  body: Body,
  observer: Observer,
  { startMs, endMs }: TimeRange,
  pointCount: number,
): TimedPosition[] => {
  const site = createSite(observer);
  const stepMs = (endMs - startMs) / (pointCount - 1);
  const path: TimedPosition[] = [];
  for (let index = 0; index < pointCount; index++) {
    path.push(computeSitePosition(body, site, startMs + index * stepMs, observer.refraction));
  }
  return path;
};
