import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { stepMinutes } from '@/actions/time';
import { MINUTE_MS } from '@/domain/time/durations';
import { getDurationMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { useTimeStore } from '@/stores/time.store';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeSliderProps {
  range: TimeRange;
  stepMinuteCount: number;
  children: ReactNode;
}

/** Presents its children to a screen reader as one adjustable control for the selected time. */
export const TimeSlider = ({ range, stepMinuteCount, children }: TimeSliderProps): ReactElement => {
  const { formatTime } = useFormatter();
  const timeMs = useTimeStore((state) => state.selectedTimeMs);
  return (
    <View
      accessible
      role="slider"
      aria-label={t('map.timeline.label')}
      aria-valuemin={0}
      aria-valuemax={getDurationMs(range) / MINUTE_MS}
      aria-valuenow={Math.floor((timeMs - range.startMs) / MINUTE_MS)}
      aria-valuetext={formatTime(timeMs)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepMinutes(nativeEvent.actionName === 'increment' ? stepMinuteCount : -stepMinuteCount)
      }
    >
      {children}
    </View>
  );
};
