import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { PinShape } from './PinShape';

/** The app's mark, a sun clearing a ridge, with a pin on the summit. */
export const RidgeIllustration = (): ReactElement => {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={200} height={112} viewBox="0 0 200 112">
        <Circle cx={132} cy={46} r={34} fill={palette.sun} opacity={0.13} />
        <Circle cx={132} cy={46} r={22} fill={palette.sun} />
        <Path d="M0 112 62 39l30 33 26-20 82 60Z" fill={palette.raised} />
        <Path d="m20 112 64-40 96 40Z" fill={palette.surface} />
      </Svg>
      <View className="absolute left-12 top-0">
        <PinShape color="primaryPin" />
      </View>
    </View>
  );
};
