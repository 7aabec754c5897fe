import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { openPlanLink } from '@/actions/plan-link';

/** The target of plan links. It applies the link and leaves at once. */
export const PlanLinkScreen = (): null => {
  const { lat, lon, time, name } = useLocalSearchParams();
  useFocusEffect(useCallback(() => openPlanLink({ lat, lon, time, name }), [lat, lon, time, name]));
  return null;
};
