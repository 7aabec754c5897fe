import type { BodyEvents } from '@/domain/astronomy/body-events';
import { type MainCrossing, summarizeClearance } from '@/domain/terrain/clearance-summary';
import type { HillClearance } from '@/domain/terrain/hill-clearance';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { MINUTE_MS } from '@/domain/time/durations';
import { getDurationMs } from '@/domain/time/time-range';
import type { Observer } from '@/domain/types';
import { formatAngle } from '@/helpers/format-angle';
import { formatDuration, type TimeFormatter } from '@/helpers/format-time';
import { t } from '@/i18n';

export interface ClearanceLine {
  title: string;
  detail?: string;
}

/** A lower skyline is not called a ridge. */
const MIN_RIDGE_ALTITUDE_DEG = 0.3;

const describeDelay = (body: DiscBody, { kind, delayMs }: MainCrossing): string | null => {
  if (delayMs === null) return null;
  const event = t(`terrain.clearance.event.${body}.${kind}`);
  if (Math.abs(delayMs) < MINUTE_MS) return t('terrain.clearance.sameTime', { event });
  return t(`terrain.clearance.${delayMs > 0 ? 'after' : 'before'}`, {
    event,
    duration: formatDuration(Math.abs(delayMs)),
  });
};

/** Returns the lines of the Details card, in time order. There is always at least one. */
export const describeClearance = (
  body: DiscBody,
  observer: Observer,
  { crossings, visiblePeriods }: HillClearance,
  events: BodyEvents,
  { formatTime, formatTimeRange }: TimeFormatter,
): ClearanceLine[] => {
  if (visiblePeriods.length === 0) {
    const reason = events.horizonState === 'alwaysDown' ? 'belowHorizon' : 'hiddenByTerrain';
    return [{ title: t(`terrain.clearance.neverVisible.${body}`), detail: t(`terrain.clearance.${reason}`) }];
  }
  if (crossings.length === 0) return [{ title: t('terrain.clearance.alwaysVisible') }];

  const { mainCrossings, gaps } = summarizeClearance(body, observer, crossings, events);
  const crossingLines = mainCrossings.map((crossing) => {
    const { kind, timeMs, altitudeDeg } = crossing;
    const titleKey = altitudeDeg < MIN_RIDGE_ALTITUDE_DEG ? (`${kind}Level` as const) : kind;
    const horizon = t('terrain.clearance.horizon', { angle: formatAngle(altitudeDeg) });
    return {
      timeMs,
      title: t(`terrain.clearance.${titleKey}`, { time: formatTime(timeMs) }),
      detail: [describeDelay(body, crossing), horizon].filter(Boolean).join(' · '),
    };
  });
  const gapLines = gaps.map((gap) => ({
    timeMs: gap.startMs,
    title: t('terrain.clearance.gap', { range: formatTimeRange(gap) }),
    detail: t('terrain.clearance.gapDetail', { duration: formatDuration(getDurationMs(gap)) }),
  }));
  return [...crossingLines, ...gapLines].sort((first, second) => first.timeMs - second.timeMs);
};
