import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useElementSize } from '@/hooks/use-element-size';
import { useMapViewStore } from '@/stores/map-view.store';

import { TopBar } from '../top-bar/TopBar';
import { MAP_PANELS } from './map-panels';
import type { PanelsProps } from './panels-props';
import { PanelSheet } from './PanelSheet';
import { TimelineSheet } from './TimelineSheet';

const SHEET_GAP = 4;

export const PortraitPanels = ({ onInsetsChange }: PanelsProps): ReactElement => {
  const safeArea = useSafeAreaInsets();
  const [{ height: top }, handleTopBarLayout] = useElementSize({
    width: 0,
    height: safeArea.top + 112,
  });
  const [timelineHeight, setTimelineHeight] = useState(196);
  const [panelHeight, setPanelHeight] = useState(380);
  const panelId = useMapViewStore((state) => state.panelId);
  const Panel = panelId ? MAP_PANELS[panelId] : null;
  const bottom = Panel ? panelHeight : timelineHeight;

  useEffect(() => onInsetsChange({ top, right: 0, bottom, left: 0 }), [onInsetsChange, top, bottom]);

  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 top-0 px-3"
        style={{ paddingTop: safeArea.top + 8 }}
        onLayout={handleTopBarLayout}
      >
        <TopBar />
      </View>
      {Panel ? (
        <PanelSheet onHeightChange={setPanelHeight}>
          <Panel />
        </PanelSheet>
      ) : (
        <TimelineSheet
          topInset={top + SHEET_GAP}
          collapsedHeight={timelineHeight}
          onCollapsedHeightChange={setTimelineHeight}
        />
      )}
    </>
  );
};
