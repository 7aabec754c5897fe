import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { selectTime, stepMinutes } from '@/actions/time';
import { floorToMinute, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { useFormatter } from '@/hooks/use-formatter';
import { useFrameThrottle } from '@/hooks/use-frame-throttle';
import { useLatestCallback } from '@/hooks/use-latest-callback';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { useTimeStore } from '@/stores/time.store';
import { FONT_FAMILIES } from '@/theme/typography';

import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { LightBands } from './LightBands';
import { CHART_HEIGHT, getTimeX } from './timeline-scale';
import type { TimelineSource } from './timeline-source';
import { TimeSlider } from './TimeSlider';

const MINUTE_WIDTH_PX = 12;
const RESOLUTION_MS = 5 * SECOND_MS;
const LABEL_INTERVAL_MS = 5 * MINUTE_MS;
const STEP_BUTTONS_WIDTH = 2 * (44 + 6);

interface FineScrubberProps {
  source: TimelineSource;
  width: number;
}

const MinuteRuler = ({ source, width }: FineScrubberProps): ReactElement => {
  const palette = usePalette();
  const { formatTime, formatTimeWithSeconds } = useFormatter();
  const timeMs = useTimeStore((state) => state.selectedTimeMs);
  const minuteCount = width / MINUTE_WIDTH_PX;
  const range = {
    startMs: timeMs - (minuteCount * MINUTE_MS) / 2,
    endMs: timeMs + (minuteCount * MINUTE_MS) / 2,
  };
  const ticksMs = Array.from(
    { length: Math.ceil(minuteCount) + 2 },
    (_, index) => floorToMinute(range.startMs) + index * MINUTE_MS,
  );
  const isLabeled = (tickMs: number): boolean => tickMs % LABEL_INTERVAL_MS === 0;

  return (
    <View>
      <View className="overflow-hidden rounded-control">
        <Svg width={width} height={CHART_HEIGHT}>
          <LightBands lightPeriods={source.plan.lightPeriods} range={range} width={width} />
          <Path
            d={ticksMs
              .map(
                (tickMs) =>
                  `M${getTimeX(tickMs, range, width)} ${CHART_HEIGHT}v${isLabeled(tickMs) ? -30 : -16}`,
              )
              .join('')}
            stroke={palette.primary}
            strokeOpacity={0.7}
          />
          {ticksMs.filter(isLabeled).map((tickMs) => (
            <SvgText
              key={tickMs}
              x={getTimeX(tickMs, range, width)}
              y={36}
              textAnchor="middle"
              fontSize={11}
              fontFamily={FONT_FAMILIES.medium}
              fill={palette.primary}
            >
              {formatTime(tickMs)}
            </SvgText>
          ))}
          <Line x1={width / 2} x2={width / 2} y2={CHART_HEIGHT} stroke={palette.accent} strokeWidth={2} />
        </Svg>
      </View>
      <AppText variant="caption" color="accent" allowFontScaling={false} className="h-5 pt-1 text-center">
        {formatTimeWithSeconds(timeMs)}
      </AppText>
    </View>
  );
};

/** A ruler of minutes that slides under a fixed cursor, between one-minute step buttons. */
export const FineScrubber = ({ source, width }: FineScrubberProps): ReactElement => {
  const startTimeMsRef = useRef(0);
  const startScrub = useLatestCallback(() => {
    startTimeMsRef.current = useTimeStore.getState().selectedTimeMs;
  });
  const scrubBy = useFrameThrottle((translationX: number) => {
    const timeMs = startTimeMsRef.current - (translationX / MINUTE_WIDTH_PX) * MINUTE_MS;
    selectTime(Math.round(timeMs / RESOLUTION_MS) * RESOLUTION_MS);
  });
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('fine-scrubber')
        .activeOffsetX([-2, 2])
        .onStart(() => scheduleOnRN(startScrub))
        .onUpdate(({ translationX }) => scheduleOnRN(scrubBy, translationX)),
    [startScrub, scrubBy],
  );

  return (
    <View className="flex-row justify-between">
      <View className="pt-4">
        <IconButton
          variant="floating"
          icon="minus"
          label={t('map.timeline.previousMinute')}
          onPress={() => stepMinutes(-1)}
        />
      </View>
      <TimeSlider range={source.plan.range} stepMinuteCount={1}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <MinuteRuler source={source} width={width - STEP_BUTTONS_WIDTH} />
          </View>
        </GestureDetector>
      </TimeSlider>
      <View className="pt-4">
        <IconButton
          variant="floating"
          icon="plus"
          label={t('map.timeline.nextMinute')}
          onPress={() => stepMinutes(1)}
        />
      </View>
    </View>
  );
};
