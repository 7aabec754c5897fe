import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';

import { ToastHost } from '../layout/ToastHost';

export const StackNavigator = (): ReactElement => (
  <>
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().screen } }} />
    <ToastHost />
  </>
);
