import type { ComponentType } from 'react';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { type MapPanelId, useMapViewStore } from '@/stores/map-view.store';

import { LineOfSightPanel } from '../line-of-sight/LineOfSightPanel';
import { WhereToStandPanel } from '../where-to-stand/WhereToStandPanel';

/** The panels that replace the timeline in portrait, and Details in the wide layout. */
export const MAP_PANELS: Record<MapPanelId, ComponentType> = {
  lineOfSight: LineOfSightPanel,
  whereToStand: WhereToStandPanel,
};

/** Returns whether a panel has replaced the timeline, which leaves too little map for the ring and the controls. */
export const useHasPanelSheet = (): boolean => {
  const hasPanel = useMapViewStore((state) => state.panelId !== null);
  return !useIsWideLayout() && hasPanel;
};
