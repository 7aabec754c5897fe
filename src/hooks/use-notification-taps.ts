import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from './use-services';

/** Opens the route of a tapped notification. Call it from the root navigator, so that a cold start can navigate. */
export const useNotificationTaps = (): void => {
  const { notifications } = useServices();
  useEffect(() => notifications?.subscribeToTaps((path) => router.navigate(path)), [notifications]);
};
