import { createHorizonProfileQuery } from '../terrain/horizon-profile';
import type { TerrainQuery } from '../terrain/terrain';
import type { HorizontalPosition, Observer } from '../types';
import {
  type AlignmentCriteria,
  ALTITUDE_LIMITS_DEG,
  DEFAULT_ALIGNMENT_CRITERIA,
} from './alignment-criteria';

const AZIMUTH_STEP_DEG = 0.25;
/** Up to this altitude the skyline leaves most of the default region in view. */
const MAX_LEVEL_SKYLINE_DEG = 1;
/** The default lens frames both the disc and the skyline across this much. */
const ALTITUDE_SPAN_DEG = 2;

/** Traces the skyline across the azimuths of DEFAULT_ALIGNMENT_CRITERIA. */
export const createDefaultSkylineQuery = (observer: Observer): TerrainQuery<HorizontalPosition[]> => {
  const { azimuth, azTol } = DEFAULT_ALIGNMENT_CRITERIA;
  return createHorizonProfileQuery(
    observer,
    { startDeg: azimuth - azTol, endDeg: azimuth + azTol },
    AZIMUTH_STEP_DEG,
  );
};

/** Returns the default search moved just above `skyline`, or null when the skyline is low enough for the default. */
export const suggestSkylineCriteria = (skyline: HorizontalPosition[]): AlignmentCriteria | null => {
  const highestDeg = Math.max(...skyline.map(({ altitudeDeg }) => altitudeDeg));
  if (highestDeg <= MAX_LEVEL_SKYLINE_DEG) return null;
  return {
    ...DEFAULT_ALIGNMENT_CRITERIA,
    altMin: highestDeg,
    altMax: Math.min(ALTITUDE_LIMITS_DEG.max, highestDeg + ALTITUDE_SPAN_DEG),
    priority: 'altitude',
  };
};
