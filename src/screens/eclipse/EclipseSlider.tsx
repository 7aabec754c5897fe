import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { clamp, interpolateLinear } from '@/domain/math/numbers';
import { containsTime, getDurationMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { useElementSize } from '@/hooks/use-element-size';
import { useFormatter } from '@/hooks/use-formatter';
import { useFrameThrottle } from '@/hooks/use-frame-throttle';
import { t } from '@/i18n';

const THUMB_SIZE = 22;
const ACCESSIBLE_STEP_COUNT = 40;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface EclipseSliderProps {
  range: TimeRange;
  timeMs: number;
  marksMs: number[];
  onChange: (timeMs: number) => void;
}

export const EclipseSlider = ({ range, timeMs, marksMs, onChange }: EclipseSliderProps): ReactElement => {
  const [{ width }, handleLayout] = useElementSize({ width: 222, height: 44 });
  const trackWidth = width - THUMB_SIZE;
  const getFraction = (valueMs: number): number => (valueMs - range.startMs) / getDurationMs(range);
  const fraction = getFraction(timeMs);
  const selectFraction = (value: number): void =>
    onChange(interpolateLinear(range.startMs, range.endMs, clamp(value, 0, 1)));
  const selectPosition = useFrameThrottle((x: number) => selectFraction((x - THUMB_SIZE / 2) / trackWidth));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('eclipse-slider')
        .minDistance(0)
        .onBegin(({ x }) => scheduleOnRN(selectPosition, x))
        .onUpdate(({ x }) => scheduleOnRN(selectPosition, x)),
    [selectPosition],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('eclipse.simulator.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={useFormatter().formatTimeWithSeconds(timeMs)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectFraction(fraction + (nativeEvent.actionName === 'increment' ? 1 : -1) / ACCESSIBLE_STEP_COUNT)
        }
        onLayout={handleLayout}
        className="h-12 flex-1 justify-center"
      >
        <View className="h-1 rounded-full bg-outline" style={{ marginHorizontal: THUMB_SIZE / 2 }}>
          <View className="h-1 rounded-full bg-accent" style={{ width: fraction * trackWidth }} />
        </View>
        {marksMs
          .filter((markMs) => markMs > range.startMs && containsTime(range, markMs))
          .map((markMs) => (
            <View
              key={markMs}
              className="absolute h-3 w-px bg-secondary"
              style={{ left: THUMB_SIZE / 2 + getFraction(markMs) * trackWidth }}
            />
          ))}
        <View
          className="absolute rounded-full bg-primary"
          style={{ left: fraction * trackWidth, width: THUMB_SIZE, height: THUMB_SIZE }}
        />
      </View>
    </GestureDetector>
  );
};
