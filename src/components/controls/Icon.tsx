import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@/theme/palette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export const Icon = ({ name, size = 22, color = 'secondary' }: IconProps): ReactElement => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[color]} />
);
