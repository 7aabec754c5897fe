import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { applyPlanLink } from '@/actions/plan-link';

/** The target of plan links. It applies the link and leaves at once. */
export const PlanLinkScreen = (): null => {
  const { lat, lon, time, name } = useLocalSearchParams();
  useFocusEffect(
    useCallback(() => {
      applyPlanLink({ lat, lon, time, name });
      // On a cold start the router cannot yet tell openMap that the tabs lie beneath this screen.
      router.dismissTo('/');
    }, [lat, lon, time, name]),
  );
  return null;
};
