import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from '@/actions/navigation';

interface ExitGuard {
  /** Whether the user tried to leave with unsaved changes, and has to confirm. */
  isConfirming: boolean;
  confirmExit: () => void;
  cancelExit: () => void;
  /** Leaves without asking. */
  exit: () => void;
}

/** Intercepts the back button, the swipe and Android's back while there are unsaved changes. */
export const useExitGuard = (hasUnsavedChanges: boolean): ExitGuard => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isExiting, setIsExiting] = useState(false);
  usePreventRemove(hasUnsavedChanges && !isExiting, ({ data }) => setBlockedAction(data.action));

  // The guard is lifted by a render, so leaving has to wait for that render.
  useEffect(() => {
    if (isExiting) goBack();
  }, [isExiting]);

  return {
    isConfirming: blockedAction !== null,
    confirmExit: () => blockedAction && navigation.dispatch(blockedAction),
    cancelExit: () => setBlockedAction(null),
    exit: () => setIsExiting(true),
  };
};
