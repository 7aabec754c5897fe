import type { ReactElement } from 'react';

import type { MilkyWayNight } from '@/domain/astronomy/milky-way-night';
import { getDurationMs, sumDurationsMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { formatDuration } from '@/helpers/format-time';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { SummaryItem } from './SummaryItem';

const findLongestRange = (ranges: TimeRange[]): TimeRange | undefined =>
  [...ranges].sort((a, b) => getDurationMs(b) - getDurationMs(a))[0];

interface NightWindowsProps {
  night: MilkyWayNight;
}

/** When the galactic center is up in full darkness, and for how much of that time the moon is down. */
export const NightWindows = ({ night }: NightWindowsProps): ReactElement => {
  const { formatTimeRange } = useFormatter();
  const visibleRange = findLongestRange(night.visibleRanges);
  const moonFreeRange = findLongestRange(night.moonFreeRanges);
  return (
    <>
      <SummaryItem
        label={t('sky.summary.dark')}
        color="galacticCenter"
        value={visibleRange ? { text: formatTimeRange(visibleRange), timeMs: visibleRange.startMs } : null}
        absenceText={t(night.darkRanges.length > 0 ? 'sky.summary.notUp' : 'sky.summary.neverDark')}
      />
      <SummaryItem
        label={t('sky.summary.moonFree')}
        color="accent"
        value={
          moonFreeRange
            ? { text: formatDuration(sumDurationsMs(night.moonFreeRanges)), timeMs: moonFreeRange.startMs }
            : null
        }
        absenceText={t('sky.summary.none')}
      />
    </>
  );
};
