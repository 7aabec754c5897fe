import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { followNow, stepDays, stepMinutes } from '@/actions/time';
import { useServices } from '@/hooks/use-services';
import type { KeyPress } from '@/services/key-press';

const SHORTCUTS: Record<string, (isShiftDown: boolean) => void> = {
  ArrowLeft: (isShiftDown) => stepMinutes(isShiftDown ? -60 : -1),
  ArrowRight: (isShiftDown) => stepMinutes(isShiftDown ? 60 : 1),
  ArrowUp: (isShiftDown) => stepDays(isShiftDown ? -7 : -1),
  ArrowDown: (isShiftDown) => stepDays(isShiftDown ? 7 : 1),
  n: followNow,
  N: followNow,
};

const runShortcut = ({ key, isShiftDown }: KeyPress): boolean => {
  SHORTCUTS[key]?.(isShiftDown);
  return key in SHORTCUTS;
};

/** Lets a keyboard set the date and the time while the screen is focused. */
export const useTimeShortcuts = (): void => {
  const { keyboard } = useServices();
  useFocusEffect(useCallback(() => keyboard?.subscribe(runShortcut), [keyboard]));
};
