import { WGS84_ECCENTRICITY_SQUARED } from '@/domain/astronomy/site';
import { EARTH_ROTATION_RAD_PER_MS } from '@/domain/astronomy/time-scales';
import { computeShadowAxis, type ShadowModel } from '@/domain/eclipse/besselian';
import { computeSphericalDistanceM } from '@/domain/geodesy/spherical-distance';
import { normalizeSignedDeg, toDegrees, toRadians } from '@/domain/math/angles';
import { findRootBetween } from '@/domain/math/find-root';
import { SECOND_MS } from '@/domain/time/durations';
import type { Coordinates } from '@/domain/types';

export interface TrackPoint extends Coordinates {
  timeMs: number;
}

const SCAN_STEP_MS = 30 * SECOND_MS;
const MIN_STEP_MS = 0.1;
const TOLERANCE = 1e-9;

/** At the equator. It shrinks with the cosine of the latitude, as a segment's length on a Mercator map grows. */
const MAX_SEGMENT_LENGTH_M = 50_000;
const MIN_SEGMENT_LENGTH_M = 2000;

/**
 * Returns a point of the shadow cone at height `zeta` above the fundamental plane. `offset` runs from −1 to 1
 * across the umbra, perpendicular to its motion over the ground. `excess` is negative inside the ellipsoid.
 */
const computeConePoint = (
  model: ShadowModel,
  timeMs: number,
  offset: number,
  zeta: number,
): TrackPoint & { excess: number } => {
  const axis = computeShadowAxis(model, timeMs);
  const nextAxis = computeShadowAxis(model, timeMs + SECOND_MS);
  const sinD = Math.sin(axis.declinationRad);
  const cosD = Math.cos(axis.declinationRad);
  const rotationRad = EARTH_ROTATION_RAD_PER_MS * SECOND_MS;
  const headingRad = Math.atan2(
    nextAxis.y - axis.y - rotationRad * axis.x * sinD,
    nextAxis.x - axis.x - rotationRad * (zeta * cosD - axis.y * sinD),
  );
  const distance = offset * Math.abs(axis.umbraRadius - zeta * model.tanF2);
  const xi = axis.x - distance * Math.sin(headingRad);
  const eta = axis.y + distance * Math.cos(headingRad);

  const axial = eta * cosD + zeta * sinD;
  const meridional = zeta * cosD - eta * sinD;
  const radial = Math.hypot(xi, meridional);
  return {
    timeMs,
    lat: toDegrees(Math.atan2(axial, (1 - WGS84_ECCENTRICITY_SQUARED) * radial)),
    lon: normalizeSignedDeg(toDegrees(Math.atan2(xi, meridional) - axis.greenwichHourAngleRad)),
    excess: radial ** 2 + axial ** 2 / (1 - WGS84_ECCENTRICITY_SQUARED) - 1,
  };
};

/** Returns where the cone meets the sunlit side of the ellipsoid, or null when it misses. */
const findGroundPoint = (model: ShadowModel, timeMs: number, offset: number): TrackPoint | null => {
  const zeta = findRootBetween(
    (argument) => computeConePoint(model, timeMs, offset, argument).excess,
    0,
    1.01,
    TOLERANCE,
  );
  return zeta === null ? null : computeConePoint(model, timeMs, offset, zeta);
};

/** Where one limit has left the Earth and the other has not, the edge follows the horizon. */
const findEdgePoint = (model: ShadowModel, timeMs: number, side: number): TrackPoint | null => {
  const groundPoint = findGroundPoint(model, timeMs, side);
  if (groundPoint) return groundPoint;
  const offset = findRootBetween(
    (argument) => computeConePoint(model, timeMs, argument, 0).excess,
    -1,
    1,
    TOLERANCE,
  );
  return offset === null ? null : computeConePoint(model, timeMs, offset, 0);
};

const needsSubdivision = (start: TrackPoint | null, end: TrackPoint | null): boolean => {
  if (!start || !end) return start !== end;
  const maxLengthM = Math.max(MIN_SEGMENT_LENGTH_M, MAX_SEGMENT_LENGTH_M * Math.cos(toRadians(start.lat)));
  return computeSphericalDistanceM(start, end) > maxLengthM;
};

const traceCurve = (model: ShadowModel, findPoint: (timeMs: number) => TrackPoint | null): TrackPoint[] => {
  const traceStep = (startMs: number, stepMs: number): TrackPoint[] => {
    const end = findPoint(startMs + stepMs);
    if (stepMs < MIN_STEP_MS || !needsSubdivision(findPoint(startMs), end)) return end ? [end] : [];
    return [...traceStep(startMs, stepMs / 2), ...traceStep(startMs + stepMs / 2, stepMs / 2)];
  };
  const { startMs, endMs } = model.range;
  return Array.from({ length: Math.floor((endMs - startMs) / SCAN_STEP_MS) }, (_value, index) =>
    traceStep(startMs + index * SCAN_STEP_MS, SCAN_STEP_MS),
  ).flat();
};

export const traceCentralLine = (model: ShadowModel): TrackPoint[] =>
  traceCurve(model, (timeMs) => findGroundPoint(model, timeMs, 0));

/** Returns the closed outline of the total or annular band, or no points for a partial eclipse. */
export const traceBandOutline = (model: ShadowModel): TrackPoint[] => {
  const northEdge = traceCurve(model, (timeMs) => findEdgePoint(model, timeMs, 1));
  const southEdge = traceCurve(model, (timeMs) => findEdgePoint(model, timeMs, -1));
  return [...northEdge, ...southEdge.reverse(), ...northEdge.slice(0, 1)];
};
