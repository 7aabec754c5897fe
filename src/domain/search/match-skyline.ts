import { createHorizonTracer, listHorizonTiles } from '../terrain/horizon-profile';
import type { TerrainQuery } from '../terrain/terrain';
import { computeDiscRadiusDeg } from '../terrain/upper-limb';
import type { Observer } from '../types';
import { type AlignmentCriteria, ALTITUDE_LIMITS_DEG } from './alignment-criteria';
import type { AlignmentMatch } from './alignment-match';

/** A match at the edge of its window may be outside the azimuth range by the search's rounding. */
const AZIMUTH_MARGIN_DEG = 1;

export interface MatchSkyline {
  /** The times of the matches whose whole disc is behind terrain. */
  hiddenTimesMs: Set<number>;
  /** The skyline's altitude at the searched azimuth. */
  altitudeDeg: number;
}

export const createMatchSkylineQuery = (
  { azimuth, azTol }: AlignmentCriteria,
  observer: Observer,
  matches: AlignmentMatch[],
): TerrainQuery<MatchSkyline> => ({
  tiles: listHorizonTiles(observer, {
    startDeg: azimuth - azTol - AZIMUTH_MARGIN_DEG,
    endDeg: azimuth + azTol + AZIMUTH_MARGIN_DEG,
  }),
  *compute(terrain) {
    const traceHorizon = createHorizonTracer(terrain, observer);
    const hiddenTimesMs = new Set<number>();
    for (const { body, timeMs, azimuthDeg, altitudeDeg } of matches) {
      const upperLimbDeg = altitudeDeg + computeDiscRadiusDeg(body, observer, timeMs);
      if (upperLimbDeg < traceHorizon(azimuthDeg).altitudeDeg) hiddenTimesMs.add(timeMs);
      yield;
    }
    return { hiddenTimesMs, altitudeDeg: traceHorizon(azimuth).altitudeDeg };
  },
});

/** Moves the altitude range so that it starts on the skyline. */
export const raiseToSkyline = (
  criteria: AlignmentCriteria,
  { altitudeDeg }: MatchSkyline,
): AlignmentCriteria => ({
  ...criteria,
  altMin: altitudeDeg,
  altMax: Math.min(ALTITUDE_LIMITS_DEG.max, altitudeDeg + criteria.altMax - criteria.altMin),
});
