import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { ColorDot } from '@/components/controls/ColorDot';
import { Quantity } from '@/components/controls/Quantity';
import { getDurationMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { formatDuration } from '@/helpers/format-time';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme/palette';

interface TimeButtonProps {
  timeMs: number;
  label: string;
}

const TimeButton = ({ timeMs, label }: TimeButtonProps): ReactElement => {
  const time = useFormatter().formatTime(timeMs);
  return (
    <Pressable
      role="button"
      aria-label={t('map.goToEvent', { event: label, time })}
      onPress={() => selectTime(timeMs)}
      className="min-h-11 justify-center px-1 active:opacity-60"
    >
      <Quantity variant="label" text={time} />
    </Pressable>
  );
};

interface PeriodRowProps {
  title: string;
  color: ColorToken;
  period: TimeRange;
  /** The range that was searched. A period that touches one of its ends continues beyond it. */
  bounds: TimeRange;
  /** A control for the start of the period. It is shown only when the period starts within `bounds`. */
  startAccessory?: ReactNode;
}

/** A period with its duration. A tap on its start or its end selects that time. */
export const PeriodRow = ({ title, color, period, bounds, startAccessory }: PeriodRowProps): ReactElement => {
  const hasStart = period.startMs > bounds.startMs;
  const hasEnd = period.endMs < bounds.endMs;
  return (
    <View className="min-h-12 flex-row items-center pl-3.5 pr-2.5">
      <ColorDot color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 py-1.5 pl-3 pr-1.5">
        <AppText variant="label">{title}</AppText>
        {hasStart && hasEnd && (
          <AppText variant="caption" color="secondary">
            {formatDuration(getDurationMs(period))}
          </AppText>
        )}
      </View>
      {hasStart && startAccessory}
      {!hasStart && <AppText color="secondary">{t(hasEnd ? 'details.until' : 'details.allDay')}</AppText>}
      {hasStart && !hasEnd && <AppText color="secondary">{t('details.from')}</AppText>}
      {hasStart && <TimeButton timeMs={period.startMs} label={t('details.periodStart', { title })} />}
      {hasStart && hasEnd && <AppText color="secondary">–</AppText>}
      {hasEnd && <TimeButton timeMs={period.endMs} label={t('details.periodEnd', { title })} />}
    </View>
  );
};
