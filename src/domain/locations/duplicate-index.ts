import { toRadians } from '../math/angles';
import type { Coordinates, Vector3 } from '../types';

const DUPLICATE_DISTANCE_M = 10;
const CELL_SIZE_M = 100;
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

type NamedPoint = Coordinates & { name: string };

export interface DuplicateIndex {
  add: (point: NamedPoint) => void;
  /** Returns whether a point of the same name within 10 m has been added. */
  hasDuplicate: (point: NamedPoint) => boolean;
}

/** Earth-centered coordinates have no seam at the antimeridian or the poles. */
const toEarthCentered = ({ lat, lon }: Coordinates): Vector3 => {
  const sinLat = Math.sin(toRadians(lat));
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
  const axisDistanceM = normalRadiusM * Math.cos(toRadians(lat));
  return {
    x: axisDistanceM * Math.cos(toRadians(lon)),
    y: axisDistanceM * Math.sin(toRadians(lon)),
    z: normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat,
  };
};

const toCell = (valueM: number): number => Math.floor(valueM / CELL_SIZE_M);

const listNearbyCells = (valueM: number): number[] => {
  const first = toCell(valueM - DUPLICATE_DISTANCE_M);
  const last = toCell(valueM + DUPLICATE_DISTANCE_M);
  return first === last ? [first] : [first, last];
};

/** A spatial hash, so that a check takes constant time even when every point has the same name. */
export const createDuplicateIndex = (): DuplicateIndex => {
  const positionsByKey = new Map<string, Vector3[]>();
  return {
    add: (point) => {
      const position = toEarthCentered(point);
      const key = `${toCell(position.x)} ${toCell(position.y)} ${toCell(position.z)} ${point.name}`;
      const positions = positionsByKey.get(key);
      if (positions) positions.push(position);
      else positionsByKey.set(key, [position]);
    },
    hasDuplicate: (point) => {
      const { x, y, z } = toEarthCentered(point);
      const isNear = (other: Vector3): boolean =>
        Math.hypot(other.x - x, other.y - y, other.z - z) <= DUPLICATE_DISTANCE_M;
      return listNearbyCells(x).some((cellX) =>
        listNearbyCells(y).some((cellY) =>
          listNearbyCells(z).some((cellZ) =>
            positionsByKey.get(`${cellX} ${cellY} ${cellZ} ${point.name}`)?.some(isNear),
          ),
        ),
      );
    },
  };
};
