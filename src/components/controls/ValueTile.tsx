import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorToken } from '@/theme/palette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Quantity } from './Quantity';

interface ValueTileProps {
  label: string;
  value: string;
  detail?: string;
  labelColor?: ColorToken;
  /** Shown in the corner, to say what a press does. */
  icon?: IconName;
  /** Keeps the label clear of a control that the caller lays over the top right corner. */
  hasCornerControl?: boolean;
  onPress?: () => void;
}

const TILE_CLASSES = 'min-w-20 flex-1 rounded-card bg-surface p-3';

/** A labeled key value. Tiles in a row share its width. */
export const ValueTile = ({
  label,
  value,
  detail,
  labelColor = 'secondary',
  icon,
  hasCornerControl = false,
  onPress,
}: ValueTileProps): ReactElement => {
  const content = (
    <>
      <AppText
        variant="caption"
        color={labelColor}
        adjustsFontSizeToFit
        className={hasCornerControl ? 'mr-1.5' : 'mr-0'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      <Quantity variant="value" text={value} />
      {icon && (
        <View className="absolute bottom-4 right-3">
          <Icon name={icon} size={16} />
        </View>
      )}
      {detail ? (
        <AppText
          variant="caption"
          color="secondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </AppText>
      ) : null}
    </>
  );
  if (!onPress) return <View className={TILE_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${TILE_CLASSES} active:bg-raised`}>
      {content}
    </Pressable>
  );
};
