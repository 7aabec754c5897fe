import { type BodyEvents, isBodyUp } from '../astronomy/body-events';
import { HOUR_MS } from '../time/durations';
import { containsTime, getMidpointMs } from '../time/time-range';
import type { Observer, TimeRange } from '../types';
import type { SkylineCrossing } from './hill-clearance';
import type { DiscBody } from './upper-limb';

export interface MainCrossing extends SkylineCrossing {
  /** The time since the almanac's rise or set, negative when earlier. Null when that event is not on this day. */
  delayMs: number | null;
}

export interface ClearanceSummary {
  /** The first appearance after each rise, and the last disappearance before each set. */
  mainCrossings: MainCrossing[];
  /** The periods in which a peak hides the body between two sightings. */
  gaps: TimeRange[];
}

/** How long before its rise, or after its set, a summit can see a body. */
const MAX_SUMMIT_GAIN_MS = 3 * HOUR_MS;

const computeDelayMs = ({ kind, timeMs }: SkylineCrossing, { rises, sets }: BodyEvents): number | null => {
  const event =
    kind === 'appears'
      ? rises.filter((rise) => rise.timeMs < timeMs + MAX_SUMMIT_GAIN_MS).at(-1)
      : sets.find((set) => set.timeMs > timeMs - MAX_SUMMIT_GAIN_MS);
  return event ? timeMs - event.timeMs : null;
};

export const summarizeClearance = (
  body: DiscBody,
  observer: Observer,
  crossings: SkylineCrossing[],
  events: BodyEvents,
): ClearanceSummary => {
  const gaps = crossings
    .flatMap(({ kind, timeMs }, index) => {
      const next = crossings[index + 1];
      return kind === 'disappears' && next ? [{ startMs: timeMs, endMs: next.timeMs }] : [];
    })
    .filter(
      (period) =>
        isBodyUp(body, observer, getMidpointMs(period)) &&
        !events.sets.some(({ timeMs }) => containsTime(period, timeMs)),
    );
  const mainCrossings = crossings
    .filter(({ timeMs }) => !gaps.some(({ startMs, endMs }) => timeMs === startMs || timeMs === endMs))
    .map((crossing) => ({ ...crossing, delayMs: computeDelayMs(crossing, events) }));
  return { mainCrossings, gaps };
};
