import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { Unsubscribe } from '@/services/device.service';

import { useServices } from './use-services';

/** Runs `effect` while the screen is focused and the app is in the foreground. Memoize `effect`. */
export const useVisibleEffect = (effect: () => Unsubscribe | undefined): void => {
  const { device } = useServices();
  useFocusEffect(
    useCallback(() => {
      let cleanUp = effect();
      const unsubscribe = device.subscribeToForeground((isForeground) => {
        cleanUp?.();
        cleanUp = isForeground ? effect() : undefined;
      });
      return () => {
        unsubscribe();
        cleanUp?.();
      };
    }, [device, effect]),
  );
};
