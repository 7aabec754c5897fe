import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { selectTime } from '@/actions/time';
import { clamp } from '@/domain/math/numbers';
import { MINUTE_MS, roundToMinute } from '@/domain/time/durations';
import { useFrameThrottle } from '@/hooks/use-frame-throttle';
import { useServices } from '@/hooks/use-services';
import { useTimeStore } from '@/stores/time.store';

import { DayChart } from './DayChart';
import { listHorizonEvents } from './horizon-events';
import { TimeCursor } from './TimeCursor';
import { getTimeAtX, getTimeX } from './timeline-scale';
import type { TimelineSource } from './timeline-source';
import { TimeSlider } from './TimeSlider';

const SNAP_DISTANCE_PX = 2;

interface DayScrubberProps {
  source: TimelineSource;
  width: number;
}

/** The whole day. A drag or a tap selects a minute, and snaps to a rise or set under the finger. */
export const DayScrubber = ({ source, width }: DayScrubberProps): ReactElement => {
  const { device } = useServices();
  const { range } = source.plan;
  const events = useMemo(() => listHorizonEvents(source.plan, source.bodies), [source]);
  const dragX = useSharedValue<number | null>(null);

  const scrubTo = useFrameThrottle((x: number) => {
    const snappedTimeMs = events.find(
      ({ position }) => position && Math.abs(getTimeX(position.timeMs, range, width) - x) <= SNAP_DISTANCE_PX,
    )?.position?.timeMs;
    if (snappedTimeMs !== undefined && snappedTimeMs !== useTimeStore.getState().selectedTimeMs)
      device.playSelectionHaptic();
    selectTime(
      snappedTimeMs ?? Math.min(roundToMinute(getTimeAtX(x, range, width)), range.endMs - MINUTE_MS),
    );
  });

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('day-scrubber')
      .activeOffsetX([-2, 2])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => {
        dragX.set(clamp(x, 0, width));
        scheduleOnRN(scrubTo, x);
      })
      .onFinalize(() => dragX.set(null));
    const tap = Gesture.Tap()
      .maxDistance(8)
      .onEnd(({ x }) => scheduleOnRN(scrubTo, x));
    return Gesture.Race(pan, tap);
  }, [dragX, scrubTo, width]);

  return (
    <TimeSlider range={range} stepMinuteCount={15}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <DayChart source={source} width={width} />
          <TimeCursor source={source} width={width} dragX={dragX} />
        </View>
      </GestureDetector>
    </TimeSlider>
  );
};
