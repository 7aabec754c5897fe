import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Insets } from '@/domain/geodesy/map-camera';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { closeMapPanel, useMapViewStore } from '@/stores/map-view.store';

import { MapControls } from './controls/MapControls';
import { PortraitPanels } from './layout/PortraitPanels';
import { useHasPanelSheet } from './layout/use-panel-state';
import { WidePanels } from './layout/WidePanels';
import { PlannerMap } from './PlannerMap';
import { useTimeShortcuts } from './use-time-shortcuts';

export const MapScreen = (): ReactElement => {
  const [insets, setInsets] = useState<Insets | null>(null);
  const Panels = useIsWideLayout() ? WidePanels : PortraitPanels;
  useTimeShortcuts();
  const hasPanelSheet = useHasPanelSheet();
  useHardwareBack(useMapViewStore((state) => state.panelId) ? closeMapPanel : null);
  // A browser scrolls a hidden overflow to reveal a focused control, which displaces the sheet. A clip cannot scroll.
  return (
    <View className="flex-1 overflow-hidden bg-screen web:overflow-clip web:[&>div]:!overflow-clip">
      {insets && <PlannerMap insets={insets} />}
      {insets && !hasPanelSheet && <MapControls insets={insets} />}
      <Panels onInsetsChange={setInsets} />
    </View>
  );
};
