import { computeLightCondition, type LightCondition } from '../astronomy/light';
import { computeMoonPhase, type MoonPhase } from '../astronomy/moon-phase';
import { computePosition } from '../astronomy/position';
import type { DiscBody } from '../terrain/upper-limb';
import type { Observer, TimedPosition } from '../types';
import type { Alignment } from './alignment-search';

/** The sky at the best time of an alignment. */
export interface AlignmentMatch extends TimedPosition {
  body: DiscBody;
  light: LightCondition;
  moonPhase: MoonPhase;
}

export type MatchOrder = 'date' | 'light';

/** Best first. In golden hour and twilight, one exposure holds both the disc and the land. */
export const LIGHTS_BY_QUALITY: LightCondition[] = ['goldenHour', 'twilight', 'day', 'night'];

export const createMatch = (
  body: DiscBody,
  observer: Observer,
  { bestTimeMs }: Alignment,
): AlignmentMatch => ({
  ...computePosition(body, observer, bestTimeMs),
  body,
  light: computeLightCondition(observer, bestTimeMs),
  moonPhase: computeMoonPhase(bestTimeMs),
});

/** Filters and sorts. An empty `lights` keeps every match. */
export const arrangeMatches = (
  matches: AlignmentMatch[],
  lights: LightCondition[],
  order: MatchOrder,
): AlignmentMatch[] => {
  const getRank = ({ light }: AlignmentMatch): number =>
    order === 'light' ? LIGHTS_BY_QUALITY.indexOf(light) : 0;
  return matches
    .filter(({ light }) => lights.length === 0 || lights.includes(light))
    .sort((a, b) => getRank(a) - getRank(b) || a.timeMs - b.timeMs);
};
