import { type ReactElement, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clamp } from '@/domain/math/numbers';
import { useElementSize } from '@/hooks/use-element-size';
import { useMapViewStore } from '@/stores/map-view.store';

import { Details } from '../details/Details';
import { Timeline } from '../timeline/Timeline';
import { TopBar } from '../top-bar/TopBar';
import { MAP_PANELS } from './map-panels';
import type { PanelsProps } from './panels-props';

const MARGIN = 10;

/** The top bar and Details, or a panel, in a column on the left, and the timeline along the bottom of the map. */
export const WidePanels = ({ onInsetsChange }: PanelsProps): ReactElement => {
  const { top, right, bottom: safeBottom } = useSafeAreaInsets();
  const left = MARGIN + clamp(useWindowDimensions().width * 0.38, 270, 390);
  const [{ height: timelineHeight }, handleTimelineLayout] = useElementSize({ width: 0, height: 142 });
  const panelId = useMapViewStore((state) => state.panelId);
  const Panel = panelId ? MAP_PANELS[panelId] : Details;
  const bottomMargin = Math.max(MARGIN, safeBottom);
  const bottom = timelineHeight + bottomMargin;

  useEffect(() => onInsetsChange({ top, right, bottom, left }), [onInsetsChange, top, right, bottom, left]);

  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute gap-2"
        style={{ top: top + MARGIN, bottom: bottomMargin, left: MARGIN, width: left - MARGIN }}
      >
        <TopBar />
        <View className="shrink overflow-hidden rounded-2xl border border-raised bg-screen/95">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-2.5">
            <Panel />
          </ScrollView>
        </View>
      </View>
      <View
        className="absolute rounded-2xl border border-raised bg-surface/95 px-3 py-1"
        style={{ left: left + MARGIN, right: right + MARGIN, bottom: bottomMargin }}
        onLayout={handleTimelineLayout}
      >
        <Timeline />
      </View>
    </>
  );
};
