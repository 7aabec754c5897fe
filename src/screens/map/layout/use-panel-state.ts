import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useMapViewStore } from '@/stores/map-view.store';

/** Returns whether a panel has replaced the timeline, which leaves too little map for the ring and the controls. */
export const useHasPanelSheet = (): boolean => {
  const hasPanel = useMapViewStore((state) => state.panelId !== null);
  return !useIsWideLayout() && hasPanel;
};

/** Returns whether the lines and the ring, or the sky dome, are drawn. The observer track replaces them. */
export const useShowsPlanOverlays = (): boolean => {
  const showsTrack = useMapViewStore((state) => state.panelId === 'whereToStand');
  return !useHasPanelSheet() && !showsTrack;
};
