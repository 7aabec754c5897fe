import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Icon } from '@/components/controls/Icon';
import type { ScreenRect } from '@/domain/geodesy/map-camera';
import { computePointerAngleDeg } from '@/domain/sky/ar-camera';
import type { SkyCamera } from '@/domain/sky/sky-camera';
import type { SkyState } from '@/domain/sky/sky-state';
import type { Body } from '@/domain/types';

const SIZE_PX = 48;
const ORBIT_FRACTION = 0.27;

interface TargetPointerProps {
  camera: DerivedValue<SkyCamera | null>;
  state: DerivedValue<SkyState>;
  target: Body;
  /** The part of the view that no panel covers. */
  area: ScreenRect;
}

/** An arrow that circles the middle of the view while the target is outside it. */
export const TargetPointer = ({ camera, state, target, area }: TargetPointerProps): ReactElement => {
  const orbitRadiusPx = ORBIT_FRACTION * Math.min(area.width, area.height);
  const angleDeg = useDerivedValue(() => {
    const currentCamera = camera.get();
    return currentCamera && computePointerAngleDeg(currentCamera, state.get().bodies[target].direction, area);
  });
  const pointerStyle = useAnimatedStyle(() => ({
    opacity: angleDeg.get() === null ? 0 : 1,
    transform: [{ rotate: `${angleDeg.get() ?? 0}deg` }, { translateY: -orbitRadiusPx }],
  }));
  const position = { left: area.x + (area.width - SIZE_PX) / 2, top: area.y + (area.height - SIZE_PX) / 2 };

  return (
    <Animated.View testID="target-pointer" style={[{ position: 'absolute', ...position }, pointerStyle]}>
      <View
        className="items-center justify-center rounded-full bg-screen/60"
        style={{ width: SIZE_PX, height: SIZE_PX }}
      >
        <Icon name="navigation" size={28} color={target} />
      </View>
    </Animated.View>
  );
};
