import pathTable from '@assets/data/eclipse-paths.json';
import { decode } from '@mapbox/polyline';

import { toDegrees, toRadians } from '../math/angles';
import { clamp, interpolateLinear } from '../math/numbers';
import type { PlanarPoint } from '../math/polygon';
import { computeDotProduct, subtractVectors } from '../math/vector';
import type { Coordinates, Vector3 } from '../types';

/** Positions are [lon, lat]. Lines continue past ±180°, and the partial zones are cut there. */
export interface EclipsePath {
  /** Empty when the shadow axis misses the Earth. */
  centralLine: PlanarPoint[];
  /** The limits of the total or annular band. Empty for a partial eclipse. */
  bandOutline: PlanarPoint[];
  /** Nested areas in which at least 0, 25, 50 and 75% of the sun is covered. Each is a list of polygons. */
  partialZones: PlanarPoint[][][][];
}

/** EclipsePath with each list of positions as an encoded polyline. */
export interface EncodedEclipsePath {
  centralLine: string;
  bandOutline: string;
  partialZones: string[][][];
}

export const readEclipsePath = (eclipseId: string): EclipsePath => {
  const rows: Record<string, string> = pathTable.paths;
  const row = rows[eclipseId];
  if (!row) throw new RangeError(`eclipseId "${eclipseId}" has no bundled path.`);
  const { centralLine, bandOutline, partialZones } = JSON.parse(row) as EncodedEclipsePath;
  const decodeLine = (line: string): PlanarPoint[] => decode(line, pathTable.precision);
  return {
    centralLine: decodeLine(centralLine),
    bandOutline: decodeLine(bandOutline),
    partialZones: partialZones.map((polygons) => polygons.map((rings) => rings.map(decodeLine))),
  };
};

/** Returns the band as a planar ring. An outline that circles a pole ends 360° from its start, and is closed over it. */
export const createBandRing = (bandOutline: PlanarPoint[]): PlanarPoint[] => {
  const start = bandOutline[0];
  const end = bandOutline.at(-1);
  if (!start || !end || Math.abs(end[0] - start[0]) < 180) return bandOutline;
  const poleLat = 90 * Math.sign(start[1]);
  return [...bandOutline, [end[0], poleLat], [start[0], poleLat], start];
};

const toUnitVector = ([lon, lat]: PlanarPoint): Vector3 => ({
  x: Math.cos(toRadians(lat)) * Math.cos(toRadians(lon)),
  y: Math.cos(toRadians(lat)) * Math.sin(toRadians(lon)),
  z: Math.sin(toRadians(lat)),
});

/** Prepares a search for the nearest point of `line`. It runs on chords, so poles and the antimeridian need no care. */
export const createNearestPointFinder = (
  line: PlanarPoint[],
): ((origin: Coordinates) => Coordinates | null) => {
  const vertices = line.map(toUnitVector);
  const segments = vertices.slice(1).map((end, index) => {
    const start = vertices[index]!;
    const direction = subtractVectors(end, start);
    return { start, end, direction, squaredLength: computeDotProduct(direction, direction) };
  });

  return ({ lat, lon }) => {
    const origin = toUnitVector([lon, lat]);
    let nearest: Vector3 | null = null;
    let minSquaredDistance = Infinity;
    for (const { start, end, direction, squaredLength } of segments) {
      if (squaredLength === 0) continue;
      const fraction = clamp(
        computeDotProduct(subtractVectors(origin, start), direction) / squaredLength,
        0,
        1,
      );
      const point = {
        x: interpolateLinear(start.x, end.x, fraction),
        y: interpolateLinear(start.y, end.y, fraction),
        z: interpolateLinear(start.z, end.z, fraction),
      };
      const offset = subtractVectors(point, origin);
      const squaredDistance = computeDotProduct(offset, offset);
      if (squaredDistance < minSquaredDistance) {
        minSquaredDistance = squaredDistance;
        nearest = point;
      }
    }
    if (!nearest) return null;
    const { x, y, z } = nearest;
    return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lon: toDegrees(Math.atan2(y, x)) };
  };
};
