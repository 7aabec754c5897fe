import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Body, Observer } from '@/domain/types';
import { useObservedPosition } from '@/hooks/use-body-position';
import { usePalette } from '@/hooks/use-palette';
import { useTimeStore } from '@/stores/time.store';

import { CHART_HEIGHT, getAltitudeY, getTimeX } from './timeline-scale';
import type { TimelineSource } from './timeline-source';

interface CurveDotProps {
  body: Body;
  observer: Observer;
}

const CurveDot = ({ body, observer }: CurveDotProps): ReactElement => (
  <View
    className="absolute -left-1.5 -top-1.5 h-3 w-3 rounded-full border border-screen"
    style={{
      backgroundColor: usePalette()[body],
      transform: [{ translateY: getAltitudeY(useObservedPosition(body, observer).altitudeDeg) }],
    }}
  />
);

interface TimeCursorProps {
  source: TimelineSource;
  width: number;
  /** The finger's position during a drag, which the cursor follows on the UI thread. Null otherwise. */
  dragX: SharedValue<number | null>;
}

export const TimeCursor = ({ source, width, dragX }: TimeCursorProps): ReactElement => {
  const { bodies, observer, plan } = source;
  const selectedX = useTimeStore((state) => getTimeX(state.selectedTimeMs, plan.range, width));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() ?? selectedX }] }));
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, positionStyle]}>
      <View
        className="absolute -left-px -top-1 w-0.5 rounded-full bg-primary"
        style={{ height: CHART_HEIGHT + 8 }}
      />
      {bodies.map((body) => (
        <CurveDot key={body} body={body} observer={observer} />
      ))}
    </Animated.View>
  );
};
