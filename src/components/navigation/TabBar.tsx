import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';

import { AppText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { TABS } from './tabs';

/** A bottom bar in portrait, and an icon rail in the wide layout. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const isRail = useIsWideLayout();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className={`border-raised bg-surface ${isRail ? 'justify-center border-r' : 'flex-row border-t'}`}
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
        ({ routeName, icon, labelKey }) => {
          const color = routeName === activeRouteName ? 'accent' : 'secondary';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={routeName === activeRouteName}
              onPress={() => navigation.navigate(routeName)}
              className={`items-center justify-center gap-0.5 active:opacity-60 ${isRail ? 'max-h-20 w-20 flex-1' : 'min-h-14 flex-1'}`}
            >
              <Icon name={icon} size={isRail ? 26 : 24} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        },
      )}
    </View>
  );
};
