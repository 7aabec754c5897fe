import moonTexture from '@assets/images/moon.png';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';

import { RedFilter } from './RedFilter';

interface MoonDiscProps {
  size: number;
  illuminationFraction: number;
  isWaxing: boolean;
  /** Clockwise rotation from north up. Observers south of the equator see the disc turned by about 180°. */
  rotationDeg?: number;
}

/** Outlines the unlit part of a waxing moon of radius 1: the left limb and the elliptical terminator. */
const getShadowPath = (illuminationFraction: number): string => {
  const terminatorRadius = Math.abs(1 - 2 * illuminationFraction);
  return `M0 -1A1 1 0 0 0 0 1A${terminatorRadius} 1 0 0 ${illuminationFraction < 0.5 ? 0 : 1} 0 -1Z`;
};

export const MoonDisc = ({
  size,
  illuminationFraction,
  isWaxing,
  rotationDeg = 0,
}: MoonDiscProps): ReactElement => {
  const palette = usePalette();
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={[dimensions, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
      <Image source={moonTexture} style={dimensions} />
      <RedFilter borderRadius={size / 2} />
      <View className="absolute inset-0" style={{ transform: [{ scaleX: isWaxing ? 1 : -1 }] }}>
        <Svg {...dimensions} viewBox="-1 -1 2 2">
          <Path d={getShadowPath(illuminationFraction)} fill={palette.input} opacity={0.84} />
        </Svg>
      </View>
    </View>
  );
};
