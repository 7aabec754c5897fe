import type { Job } from '../jobs/job';
import type { HorizontalPosition, Observer } from '../types';
import { computeCurvature, computeElevationAngleDeg, getEffectiveRadiusM } from './curvature';
import { samplePointElevationM } from './point-elevation';
import { listRaySpans, projectRay, walkRay } from './ray';
import type { Terrain, TerrainQuery } from './terrain';
import { listCoveringTiles, removeDuplicateTiles, type TileAddress } from './tiles';

/** The skyline in one direction. The altitude is apparent when the observer has refraction on. */
export interface HorizonPoint extends HorizontalPosition {
  distanceM: number;
}

/** Runs clockwise. To pass through north, start below 0° or end above 360°. */
export interface AzimuthRange {
  startDeg: number;
  endDeg: number;
}

export type HorizonTracer = (azimuthDeg: number) => HorizonPoint;

const HORIZON_RADIUS_M = 100_000;
/** Nearer ground is within a few cells of the observer, where an error of 1 m is over 1°. */
const MIN_HORIZON_DISTANCE_M = 50;

const WEDGE_WIDTH_DEG = 15;
/** Covers the bulge of a wedge's arc beyond its corners. */
const WEDGE_MARGIN_PX = 4;

/** Returns evenly spaced azimuths at most `maxStepDeg` apart, both ends included. */
export const listAzimuthsDeg = ({ startDeg, endDeg }: AzimuthRange, maxStepDeg: number): number[] => {
  const stepCount = Math.max(1, Math.ceil((endDeg - startDeg) / maxStepDeg));
  return Array.from(
    { length: stepCount + 1 },
    (_, index) => startDeg + ((endDeg - startDeg) * index) / stepCount,
  );
};

export const listHorizonTiles = (observer: Observer, range: AzimuthRange): TileAddress[] => {
  const spans = listRaySpans(observer.lat, HORIZON_RADIUS_M);
  const rays = listAzimuthsDeg(range, WEDGE_WIDTH_DEG).map((azimuthDeg) =>
    projectRay(observer, azimuthDeg, spans),
  );
  return removeDuplicateTiles(
    rays.slice(1).flatMap((ray, rayIndex) =>
      ray.flatMap(({ zoom, start, end }, spanIndex) => {
        const neighbor = rays[rayIndex]![spanIndex]!;
        return listCoveringTiles(zoom, [start, end, neighbor.start, neighbor.end], WEDGE_MARGIN_PX);
      }),
    ),
  );
};

/** The tracer accepts the azimuths whose listHorizonTiles are in `terrain`. */
export const createHorizonTracer = (terrain: Terrain, observer: Observer): HorizonTracer => {
  const spans = listRaySpans(observer.lat, HORIZON_RADIUS_M);
  const eyeElevationM = samplePointElevationM(terrain, observer) + observer.heightAboveGroundM;

  return (azimuthDeg) => {
    const curvature = computeCurvature(observer, azimuthDeg);
    const diameterM = 2 * getEffectiveRadiusM(curvature);
    const highest = { slope: -Infinity, distanceM: 0, elevationM: 0 };
    let lastElevationM = 0;
    const considerPoint = (distanceM: number, elevationM: number): void => {
      lastElevationM = elevationM;
      const slope = (elevationM - eyeElevationM) / distanceM - distanceM / diameterM;
      if (slope <= highest.slope || distanceM < MIN_HORIZON_DISTANCE_M) return;
      highest.slope = slope;
      highest.distanceM = distanceM;
      highest.elevationM = elevationM;
    };
    walkRay(terrain, projectRay(observer, azimuthDeg, spans), considerPoint);

    // From a high summit the horizon lies beyond the radius. The ground is taken to stay level out to it.
    const levelHorizonM = Math.sqrt(diameterM * Math.max(0, eyeElevationM - lastElevationM));
    if (levelHorizonM > HORIZON_RADIUS_M) considerPoint(levelHorizonM, lastElevationM);

    const { distanceM, elevationM } = highest;
    return {
      azimuthDeg,
      distanceM,
      altitudeDeg: computeElevationAngleDeg(curvature, eyeElevationM, elevationM, distanceM),
    };
  };
};

export function* traceHorizonProfile(
  traceHorizon: HorizonTracer,
  range: AzimuthRange,
  maxStepDeg: number,
): Job<HorizonPoint[], void> {
  const horizonProfile: HorizonPoint[] = [];
  for (const azimuthDeg of listAzimuthsDeg(range, maxStepDeg)) {
    horizonProfile.push(traceHorizon(azimuthDeg));
    yield;
  }
  return horizonProfile;
}

/** The skyline out to 100 km. Its azimuths increase from `range.startDeg`, and are not normalized. */
export const createHorizonProfileQuery = (
  observer: Observer,
  range: AzimuthRange,
  maxStepDeg: number,
): TerrainQuery<HorizonPoint[]> => ({
  tiles: listHorizonTiles(observer, range),
  compute: (terrain) => traceHorizonProfile(createHorizonTracer(terrain, observer), range, maxStepDeg),
});
