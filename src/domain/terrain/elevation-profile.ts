import { measureGeodesic } from '../geodesy/geodesic';
import type { Coordinates } from '../types';
import { listPointTiles, samplePointElevationM } from './point-elevation';
import { listRaySpans, projectRay, walkRay } from './ray';
import type { TerrainQuery } from './terrain';
import { listCoveringTiles, removeDuplicateTiles } from './tiles';

export interface ProfileSample {
  distanceM: number;
  elevationM: number;
}

/** The ground along the geodesic from `start` to `end`, both included. It is finest near the two ends. */
export const createElevationProfileQuery = (
  start: Coordinates,
  end: Coordinates,
): TerrainQuery<ProfileSample[]> => {
  const { distanceM, bearingDeg } = measureGeodesic(start, end);
  const farSpans = listRaySpans(end.lat, distanceM / 2)
    .map(({ zoom, startM, endM }) => ({ zoom, startM: distanceM - endM, endM: distanceM - startM }))
    .reverse();
  const segments = projectRay(start, bearingDeg, [...listRaySpans(start.lat, distanceM / 2), ...farSpans]);
  return {
    tiles: removeDuplicateTiles([
      ...[start, end].flatMap(listPointTiles),
      ...segments.flatMap((segment) => listCoveringTiles(segment.zoom, [segment.start, segment.end], 0.01)),
    ]),
    *compute(terrain) {
      const samples = [{ distanceM: 0, elevationM: samplePointElevationM(terrain, start) }];
      walkRay(terrain, segments, (sampleDistanceM, elevationM) =>
        samples.push({ distanceM: sampleDistanceM, elevationM }),
      );
      return samples;
    },
  };
};
