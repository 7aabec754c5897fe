import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ColorToken } from '@/theme/palette';

import { PinShape } from '../drawings/PinShape';

interface PinHandleProps {
  gesture: ComposedGesture;
  /** How far the pin is raised above its point. */
  liftPx: SharedValue<number>;
  color: ColorToken;
  label: string;
}

/** A pin's drawing and its touch target. It is not rendered again while it is dragged. */
export const PinHandle = memo(function PinHandle({
  gesture,
  liftPx,
  color,
  label,
}: PinHandleProps): ReactElement {
  const liftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -liftPx.get() }] }));
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="h-14 w-12 items-center justify-end"
      >
        <View className="absolute -bottom-0.5 h-1 w-2.5 rounded-full bg-input/70" />
        <Animated.View style={liftStyle}>
          <PinShape color={color} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});
