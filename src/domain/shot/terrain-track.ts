import { normalizeSignedDeg, toRadians } from '../math/angles';
import { createHorizonTracer, listHorizonTiles } from '../terrain/horizon-profile';
import { listPointTiles, samplePointElevationM } from '../terrain/point-elevation';
import { listRaySpans, projectRay, walkRay } from '../terrain/ray';
import type { Terrain, TerrainQuery } from '../terrain/terrain';
import { getFinestZoom, listCoveringTiles, removeDuplicateTiles, toPixelPoint } from '../terrain/tiles';
import {
  getPointOnRay,
  getRayRadiusM,
  getSearchSpanM,
  listTrackRays,
  type ObserverTrack,
  refineTrack,
  TRACK_DISTANCE_LIMITS_M,
  type TrackEstimate,
  type TrackRay,
  type TrackRequest,
} from './observer-track';

/** The skyline behind the subject may cover the disc's center by this much, which leaves its top in view. */
const SKYLINE_TOLERANCE_DEG = 0.2;

/** Returns the distance at which the ray first descends to the camera's height. No nearer ground can hide the top. */
const findIntersectionDistanceM = (terrain: Terrain, request: TrackRequest, ray: TrackRay): number | null => {
  const { subject, camera } = request;
  const topM = samplePointElevationM(terrain, subject) + subject.heightAboveGroundM;
  const slope = Math.tan(toRadians(ray.altitudeDeg));
  const diameterM = 2 * getRayRadiusM(request, ray);
  const spans = listRaySpans(subject.lat, TRACK_DISTANCE_LIMITS_M.max);

  let intersectionDistanceM: number | null = null;
  walkRay(terrain, projectRay(subject, ray.azimuthDeg + 180, spans), (distanceM, elevationM) => {
    if (intersectionDistanceM !== null || distanceM < TRACK_DISTANCE_LIMITS_M.min) return;
    const rayElevationM = topM - slope * distanceM + (distanceM * distanceM) / diameterM;
    if (rayElevationM <= elevationM + camera.heightAboveGroundM) intersectionDistanceM = distanceM;
  });
  return intersectionDistanceM;
};

/** The first pass. It reads distant ground coarsely, and leaves out the times when terrain hides the body. */
export const createTrackEstimateQuery = (request: TrackRequest): TerrainQuery<TrackEstimate[]> => {
  const top = { ...request.subject, refraction: request.camera.refraction };
  return {
    tiles: listHorizonTiles(top, { startDeg: 0, endDeg: 360 }),
    *compute(terrain) {
      const traceHorizon = createHorizonTracer(terrain, top);
      const estimates: TrackEstimate[] = [];
      for (const ray of yield* listTrackRays(request)) {
        const isVisible = traceHorizon(ray.azimuthDeg).altitudeDeg < ray.altitudeDeg + SKYLINE_TOLERANCE_DEG;
        const distanceM = isVisible ? findIntersectionDistanceM(terrain, request, ray) : null;
        if (distanceM !== null) estimates.push({ ...ray, distanceM });
        yield;
      }
      return estimates;
    },
  };
};

/** The second pass. It reads the finest tiles around each estimate, as the line of sight does for a pin. */
export const createTerrainTrackQuery = (
  request: TrackRequest,
  estimates: TrackEstimate[],
): TerrainQuery<ObserverTrack> => {
  const spanTiles = estimates.flatMap((estimate) => {
    const ends = getSearchSpanM(estimate).map((distanceM) =>
      getPointOnRay(request.subject, estimate, distanceM),
    );
    // A span may cross the antimeridian, or a latitude at which the finest zoom changes.
    const unwrappedEnds = ends.map(({ lat, lon }) => ({
      lat,
      lon: request.subject.lon + normalizeSignedDeg(lon - request.subject.lon),
    }));
    return ends
      .map(({ lat }) => getFinestZoom(lat))
      .flatMap((zoom) =>
        listCoveringTiles(
          zoom,
          unwrappedEnds.map((end) => toPixelPoint(end, zoom)),
          1,
        ),
      );
  });
  return {
    tiles: removeDuplicateTiles([...listPointTiles(request.subject), ...spanTiles]),
    compute: (terrain) => refineTrack(request, estimates, (point) => samplePointElevationM(terrain, point)),
  };
};
