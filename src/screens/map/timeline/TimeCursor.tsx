import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Body, TimeRange } from '@/domain/types';
import { useBodyPosition } from '@/hooks/use-body-position';
import { usePalette } from '@/hooks/use-palette';
import { useTimeStore } from '@/stores/time.store';

import { useMapBodies } from '../use-map-bodies';
import { CHART_HEIGHT, getAltitudeY, getTimeX } from './timeline-scale';

interface CurveDotProps {
  body: Body;
}

const CurveDot = ({ body }: CurveDotProps): ReactElement => (
  <View
    className="absolute -left-1.5 -top-1.5 h-3 w-3 rounded-full border border-screen"
    style={{
      backgroundColor: usePalette()[body],
      transform: [{ translateY: getAltitudeY(useBodyPosition(body).altitudeDeg) }],
    }}
  />
);

interface TimeCursorProps {
  range: TimeRange;
  width: number;
  /** The finger's position during a drag, which the cursor follows on the UI thread. Null otherwise. */
  dragX: SharedValue<number | null>;
}

export const TimeCursor = ({ range, width, dragX }: TimeCursorProps): ReactElement => {
  const bodies = useMapBodies();
  const selectedX = useTimeStore((state) => getTimeX(state.selectedTimeMs, range, width));
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragX.get() ?? selectedX }] }));
  return (
    <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, positionStyle]}>
      <View
        className="absolute -left-px -top-1 w-0.5 rounded-full bg-primary"
        style={{ height: CHART_HEIGHT + 8 }}
      />
      {bodies.map((body) => (
        <CurveDot key={body} body={body} />
      ))}
    </Animated.View>
  );
};
