import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';

const VARIANT_CLASSES = { raised: 'border-raised bg-raised', floating: 'border-raised bg-surface/95' };

interface ChipProps {
  label: string;
  dotColor?: ColorToken;
  icon?: IconName;
  /** `floating` is for chips over a map or an image. */
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?: () => void;
  /** Makes a pressable chip a filter, green while it is selected. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export const Chip = ({
  label,
  dotColor,
  icon,
  variant = 'raised',
  onPress,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement => {
  const content = (
    <View
      className={`min-h-7 shrink flex-row items-center gap-1.5 rounded-full border px-2.5 ${isSelected ? 'border-accent/50 bg-accent-fill' : VARIANT_CLASSES[variant]}`}
    >
      {dotColor && <ColorDot color={dotColor} />}
      {icon && <Icon name={icon} size={15} color={isSelected ? 'primary' : 'secondary'} />}
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 shrink flex-row items-center active:opacity-60"
    >
      {content}
    </Pressable>
  );
};
