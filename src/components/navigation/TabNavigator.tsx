import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { usePalette } from '@/hooks/use-palette';

import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export const TabNavigator = (): ReactElement => (
  <Tabs
    tabBar={(props) => <TabBar {...props} />}
    screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    screenOptions={{
      headerShown: false,
      // A tab in the background does not re-render while the pin is dragged or the time is scrubbed.
      freezeOnBlur: true,
      tabBarPosition: useIsWideLayout() ? 'left' : 'bottom',
      sceneStyle: { backgroundColor: usePalette().screen },
    }}
  />
);
