import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Timeline, TimelineStrip } from '@/components/timeline/Timeline';
import { clamp } from '@/domain/math/numbers';
import { useElementSize } from '@/hooks/use-element-size';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useMapViewStore } from '@/stores/map-view.store';

import { Details } from '../details/Details';
import { TopBar } from '../top-bar/TopBar';
import { DaySummaryCard } from './DaySummaryCard';
import { MAP_PANELS } from './map-panels';
import type { PanelsProps } from './panels-props';

const MARGIN = 8;
/** A phone on its side is lower than this. */
const MIN_HEIGHT_FOR_DETAILS = 500;

/**
 * The top bar and Details, or a panel, in a column on the left, and the timeline along the bottom of the map.
 * A low window starts with a summary in place of Details, and the timeline then runs under the column too.
 */
export const WidePanels = ({ onInsetsChange }: PanelsProps): ReactElement => {
  const { top, right, bottom: safeBottom } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [{ height: timelineHeight }, handleTimelineLayout] = useElementSize({ width: 0, height: 142 });
  const panelId = useMapViewStore((state) => state.panelId);
  const [showsDetails, setShowsDetails] = useState(false);
  const hideDetails = useCallback(() => setShowsDetails(false), []);

  const isLow = window.height < MIN_HEIGHT_FOR_DETAILS;
  const showsSummary = isLow && !panelId && !showsDetails;
  const left = MARGIN + clamp(window.width * 0.38, 304, 390);
  const bottomMargin = Math.max(MARGIN, safeBottom);
  const bottom = timelineHeight + bottomMargin;

  useEffect(() => onInsetsChange({ top, right, bottom, left }), [onInsetsChange, top, right, bottom, left]);
  useHardwareBack(isLow && !panelId && showsDetails ? hideDetails : null);

  const Panel = panelId ? MAP_PANELS[panelId] : Details;
  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute gap-2"
        style={{
          top: top + MARGIN,
          bottom: showsSummary ? bottom + MARGIN : bottomMargin,
          left: MARGIN,
          width: left - MARGIN,
        }}
      >
        <TopBar />
        <View
          className={`shrink overflow-hidden rounded-2xl border border-raised ${showsSummary ? 'bg-surface/95' : 'bg-screen/95'}`}
        >
          <ScrollView key={panelId} keyboardShouldPersistTaps="handled" contentContainerClassName="p-2.5">
            {isLow && !panelId ? (
              <DaySummaryCard
                showsDetails={showsDetails}
                onToggleDetails={() => setShowsDetails(!showsDetails)}
              />
            ) : (
              <Panel />
            )}
          </ScrollView>
        </View>
      </View>
      <View
        className="absolute rounded-2xl border border-raised bg-surface/95 px-3 py-1"
        style={{ left: showsSummary ? MARGIN : left + MARGIN, right: right + MARGIN, bottom: bottomMargin }}
        onLayout={handleTimelineLayout}
      >
        {isLow ? <TimelineStrip /> : <Timeline />}
      </View>
    </>
  );
};
