import { listHorizonEvents } from '@/components/timeline/horizon-events';
import type { TimelineSource } from '@/components/timeline/timeline-source';
import type { MilkyWayNight } from '@/domain/astronomy/milky-way-night';
import { getDurationMs, sumDurationsMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { formatDuration } from '@/helpers/format-time';
import type { Formatter } from '@/helpers/formatter';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme/palette';

export interface SummaryEntry {
  label: string;
  color: ColorToken;
  /** `note` follows the label, and a tap selects `timeMs`. */
  value: { text: string; timeMs: number; note?: string } | null;
  /** Shown when `value` is null. */
  absenceText: string;
}

const findLongestRange = (ranges: TimeRange[]): TimeRange | undefined =>
  [...ranges].sort((a, b) => getDurationMs(b) - getDurationMs(a))[0];

/** Returns when the galactic center is up in full darkness, and for how much of that time the moon is down. */
const listNightWindows = (night: MilkyWayNight, { formatTimeRange }: Formatter): SummaryEntry[] => {
  const visibleRange = findLongestRange(night.visibleRanges);
  const moonFreeRange = findLongestRange(night.moonFreeRanges);
  return [
    {
      label: t('sky.summary.dark'),
      color: 'galacticCenter',
      value: visibleRange ? { text: formatTimeRange(visibleRange), timeMs: visibleRange.startMs } : null,
      absenceText: t(night.darkRanges.length > 0 ? 'sky.summary.notUp' : 'sky.summary.neverDark'),
    },
    {
      label: t('sky.summary.moonFree'),
      color: 'accent',
      value: moonFreeRange
        ? { text: formatDuration(sumDurationsMs(night.moonFreeRanges)), timeMs: moonFreeRange.startMs }
        : null,
      absenceText: t('sky.summary.none'),
    },
  ];
};

/** Returns the day's rises and sets. At night: the galactic center's rise, then its windows. */
export const listSummaryEntries = (
  { plan, bodies, night }: TimelineSource,
  formatter: Formatter,
): SummaryEntry[] => {
  const events = listHorizonEvents(plan, bodies).map(({ label, color, position, absenceText }) => ({
    label,
    color,
    value: position && {
      text: formatter.formatTime(position.timeMs),
      timeMs: position.timeMs,
      note: formatter.formatAzimuth(position.azimuthDeg, 0),
    },
    absenceText,
  }));
  return night ? [...events.slice(0, 1), ...listNightWindows(night, formatter)] : events;
};
