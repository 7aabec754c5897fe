import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useNotificationTaps } from '@/hooks/use-notification-taps';
import { usePalette } from '@/hooks/use-palette';

import { ToastHost } from '../layout/ToastHost';

export const StackNavigator = (): ReactElement => {
  useNotificationTaps();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().screen } }} />
      <ToastHost />
    </>
  );
};
