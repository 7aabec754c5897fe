import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { EclipseType } from '@/domain/eclipse/catalog';
import { usePalette } from '@/hooks/use-palette';

import { type DiscGeometry, EclipseDiscs } from './EclipseDiscs';

const DISCS: Record<EclipseType, DiscGeometry> = {
  total: { separation: 0, moonRadius: 1.03, moonAngleRad: 0 },
  annular: { separation: 0, moonRadius: 0.82, moonAngleRad: 0 },
  hybrid: { separation: 0.1, moonRadius: 0.97, moonAngleRad: -0.8 },
  partial: { separation: 0.6, moonRadius: 1, moonAngleRad: -0.8 },
};

interface EclipseIconProps {
  type: EclipseType;
  size: number;
}

export const EclipseIcon = ({ type, size }: EclipseIconProps): ReactElement => (
  <View aria-hidden className="overflow-hidden rounded-full bg-input">
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <EclipseDiscs discs={DISCS[type]} sunRadiusPx={size * 0.3} skyColor={usePalette().input} />
    </Svg>
  </View>
);
