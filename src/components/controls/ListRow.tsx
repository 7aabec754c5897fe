import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ListRowProps {
  title: string;
  detail?: string;
  /** A small view after the detail text. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Text or a view at the end of the row, inside its touch target. */
  value?: ReactNode;
  /** A control of its own, beside the row's touch target. */
  accessory?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
}

const ROW_CLASSES = 'min-h-12 flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export const ListRow = ({
  title,
  detail,
  badge,
  leading,
  value,
  accessory,
  onPress,
  hasChevron = false,
}: ListRowProps): ReactElement => {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          {detail ? (
            <AppText variant="caption" color="secondary" className="shrink">
              {detail}
            </AppText>
          ) : null}
          {badge}
        </View>
      </View>
      {typeof value === 'string' ? <AppText variant="label">{value}</AppText> : value}
      {hasChevron && <Icon name="chevron-right" size={20} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:bg-raised`}>
          {content}
        </Pressable>
      ) : (
        <View className={ROW_CLASSES}>{content}</View>
      )}
      {accessory}
    </View>
  );
};
