import { computeBodyEvents } from '../astronomy/body-events';
import { HOUR_MS } from '../time/durations';
import type { Observer } from '../types';

export type NextSunEvent =
  { kind: 'sunrise' | 'sunset'; timeMs: number } | { kind: 'alwaysUp' | 'alwaysDown'; timeMs: null };

const SEARCH_DURATION_MS = 24 * HOUR_MS;

/** Returns the first sunrise or sunset within 24 hours of `startMs`, or the state that lasts that long. */
export const findNextSunEvent = (observer: Observer, startMs: number): NextSunEvent => {
  const range = { startMs, endMs: startMs + SEARCH_DURATION_MS };
  const { horizonState, rises, sets } = computeBodyEvents('sun', observer, range);
  if (horizonState !== 'risesOrSets') return { kind: horizonState, timeMs: null };
  const riseMs = rises[0]?.timeMs ?? Infinity;
  const setMs = sets[0]?.timeMs ?? Infinity;
  return riseMs < setMs ? { kind: 'sunrise', timeMs: riseMs } : { kind: 'sunset', timeMs: setMs };
};
