import { computeBodyEvents } from '../astronomy/body-events';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { addDaysToDate, getLocalDate } from '../time/local-day';
import type { Coordinates, Observer, TimedPosition } from '../types';
import { type CloudRun, createCloudSampler } from './cloud-run';
import { type ColorScore, computeColorScore } from './color-score';

export const SUN_EVENT_KINDS = ['sunrise', 'sunset'] as const;

/** Names one sunrise or sunset across a whole region. `date` is the local mean solar date. */
export interface SunEventKey {
  kind: (typeof SUN_EVENT_KINDS)[number];
  date: string;
}

const FORECAST_DURATION_MS = 3 * DAY_MS;

/** The color lasts beyond the event, so it stays listed for this long. */
const AFTERGLOW_MS = HOUR_MS / 2;

const toSeaLevelObserver = ({ lat, lon }: Coordinates): Observer => ({
  lat,
  lon,
  heightAboveGroundM: 0,
  refraction: true,
});

/** Returns null on a day of polar night or midnight sun. */
export const findSunEvent = (observer: Observer, { kind, date }: SunEventKey): TimedPosition | null => {
  const startMs = Date.parse(date) - (observer.lon / 15) * HOUR_MS;
  const { rises, sets } = computeBodyEvents('sun', observer, { startMs, endMs: startMs + DAY_MS });
  return (kind === 'sunrise' ? rises[0] : sets.at(-1)) ?? null;
};

/** Lists the sunrises and sunsets of the next three days in time order. */
export const listUpcomingSunEvents = (
  coordinates: Coordinates,
  nowMs: number,
): (SunEventKey & TimedPosition)[] =>
  [-1, 0, 1, 2, 3, 4]
    .flatMap((dayOffset) =>
      SUN_EVENT_KINDS.map((kind) => ({ kind, date: addDaysToDate(getLocalDate(nowMs, 'UTC'), dayOffset) })),
    )
    .flatMap((key) => {
      const event = findSunEvent(toSeaLevelObserver(coordinates), key);
      const isUpcoming =
        event &&
        event.timeMs + AFTERGLOW_MS > nowMs &&
        event.timeMs + AFTERGLOW_MS <= nowMs + FORECAST_DURATION_MS;
      return isUpcoming ? [{ ...key, ...event }] : [];
    });

/** Returns null when there is no such event at the point, or the run does not cover it. */
export const scoreSunEvent = (
  run: CloudRun,
  coordinates: Coordinates,
  key: SunEventKey,
): ColorScore | null => {
  const event = findSunEvent(toSeaLevelObserver(coordinates), key);
  const sampleClouds = event && createCloudSampler(run, event.timeMs);
  return sampleClouds && computeColorScore(sampleClouds, coordinates, event.azimuthDeg);
};
