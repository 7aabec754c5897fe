export type Body = 'sun' | 'moon' | 'galacticCenter';

/** WGS84 degrees. Longitude is positive east. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Observer extends Coordinates {
  heightAboveGroundM: number;
  refraction: boolean;
}

/** Unix epoch milliseconds. The end is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Azimuth is clockwise from true north. */
export interface HorizontalPosition {
  azimuthDeg: number;
  altitudeDeg: number;
}

export interface TimedPosition extends HorizontalPosition {
  timeMs: number;
}

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** West, south, east and north, in degrees. */
export type BoundingBox = [west: number, south: number, east: number, north: number];
