import { sampleGeodesic } from '../geodesy/geodesic';
import { interpolateLinear } from '../math/numbers';
import type { Coordinates } from '../types';
import type { CloudCover, CloudSampler } from './cloud-run';

/** A heuristic that has not been checked against observed skies. All fields are whole numbers from 0 to 100. */
export interface ColorScore {
  score: number;
  /** Middle and high cloud overhead, which the sun can light from below. */
  upperCloudPercent: number;
  lowCloudPercent: number;
  /** The part of the light that cloud toward the sun blocks. */
  blockedLightPercent: number;
}

/** A ray that lights cloud 4 to 12 km up grazes the ground about 230 to 390 km toward the sun. */
const PATH_DISTANCES_M = [100_000, 200_000, 300_000, 400_000];

/** The part of a grazing ray that full cover of each layer blocks. */
const OPACITY: CloudCover = { low: 1, middle: 0.75, high: 0.25 };

const CLEAR_SKY_QUALITY = 0.15;
const BEST_UPPER_COVER = 0.55;
const FULL_UPPER_COVER_QUALITY = 0.5;

const rateUpperCover = (cover: number): number =>
  cover <= BEST_UPPER_COVER
    ? interpolateLinear(CLEAR_SKY_QUALITY, 1, cover / BEST_UPPER_COVER)
    : interpolateLinear(1, FULL_UPPER_COVER_QUALITY, (cover - BEST_UPPER_COVER) / (1 - BEST_UPPER_COVER));

const computeTransmission = ({ low, middle, high }: CloudCover): number =>
  (1 - OPACITY.low * low) * (1 - OPACITY.middle * middle) * (1 - OPACITY.high * high);

/** Returns null when the point or a part of the light's path is outside the cloud grid. */
export const computeColorScore = (
  sampleClouds: CloudSampler,
  coordinates: Coordinates,
  sunAzimuthDeg: number,
): ColorScore | null => {
  const overhead = sampleClouds(coordinates);
  const path = sampleGeodesic(coordinates, sunAzimuthDeg, PATH_DISTANCES_M).flatMap(
    (point) => sampleClouds(point) ?? [],
  );
  if (!overhead || path.length < PATH_DISTANCES_M.length) return null;

  const upperCover = 1 - (1 - overhead.middle) * (1 - overhead.high);
  const transmission = path.reduce((sum, cover) => sum + computeTransmission(cover), 0) / path.length;
  return {
    score: Math.round(100 * rateUpperCover(upperCover) * (1 - overhead.low) * transmission),
    upperCloudPercent: Math.round(100 * upperCover),
    lowCloudPercent: Math.round(100 * overhead.low),
    blockedLightPercent: Math.round(100 * (1 - transmission)),
  };
};
