import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';
import type { ColorToken } from '@/theme/palette';

import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = {
  plain: 'h-11 w-11',
  floating: 'h-11 w-11 border border-raised bg-surface/95',
  accent: 'h-11 w-11 bg-accent-fill',
  primary: 'h-14 w-14 bg-accent-fill',
};

export interface IconButtonProps {
  icon: IconName;
  iconSize?: number;
  label: string;
  onPress: () => void;
  /** All but `plain` are the round buttons that sit over a map or a list. */
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
  /** Makes the button a toggle, green while it is on. */
  isActive?: boolean;
  isDisabled?: boolean;
}

/** The red screen has no green, so a ring marks a toggle that is on. */
const ActiveRing = (): ReactElement | null =>
  useSettingsStore((state) => state.isRedScreen) ? (
    <View className="absolute inset-0.5 rounded-full border border-accent" />
  ) : null;

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = variant === 'primary' ? 26 : 22,
  color = 'primary',
  isActive,
  isDisabled = false,
}: IconButtonProps): ReactElement => (
  <Pressable
    role={isActive === undefined ? 'button' : 'switch'}
    aria-label={label}
    aria-checked={isActive}
    disabled={isDisabled}
    onPress={onPress}
    className={`items-center justify-center rounded-full active:opacity-60 ${VARIANT_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
  >
    {isActive && <ActiveRing />}
    <Icon name={icon} size={iconSize} color={isActive ? 'accent' : color} />
  </Pressable>
);
