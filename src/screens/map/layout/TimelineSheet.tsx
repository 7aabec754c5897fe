import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Timeline } from '@/components/timeline/Timeline';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';

import { Details } from '../details/Details';
import { EventSummary } from '../summary/EventSummary';

const HANDLE_HEIGHT = 16;
const MIN_WINDOW_HEIGHT_FOR_SUMMARY = 640;

interface TimelineSheetProps {
  topInset: number;
  collapsedHeight: number;
  onCollapsedHeightChange: (height: number) => void;
}

/** The timeline, which pulls up into Details. Details are mounted only while they can be seen. */
export const TimelineSheet = ({
  topInset,
  collapsedHeight,
  onCollapsedHeightChange,
}: TimelineSheetProps): ReactElement => {
  const palette = usePalette();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSummary = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_SUMMARY;

  const animatedIndex = useSharedValue(0);
  useAnimatedReaction(
    () => animatedIndex.get() > 0.03,
    (isRaised, wasRaised) => isRaised !== wasRaised && scheduleOnRN(setIsExpanded, isRaised),
  );

  const toggleDetails = useCallback(() => {
    if (!isExpanded) setIsExpanded(true);
    sheetRef.current?.snapToIndex(isExpanded ? 0 : 1);
  }, [isExpanded]);
  useHardwareBack(isExpanded ? toggleDetails : null);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={[collapsedHeight, '100%']}
      topInset={topInset}
      animatedIndex={animatedIndex}
      animateOnMount={false}
      enableDynamicSizing={false}
      // Over-drag pads the content beyond its clipped box, which a browser then scrolls under the top edge.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      activeOffsetY={[-10, 10]}
      handleComponent={null}
      backgroundComponent={({ style }) => (
        <View
          pointerEvents="none"
          className="rounded-t-sheet border-t border-raised"
          style={[style, { backgroundColor: isExpanded ? palette.screen : `${palette.surface}f5` }]}
        />
      )}
    >
      <Pressable
        role="button"
        aria-label={t(isExpanded ? 'map.timeline.hideDetails' : 'map.timeline.showDetails')}
        onPress={toggleDetails}
        hitSlop={{ bottom: 28 }}
        className="z-10 w-40 items-center justify-end self-center active:opacity-60"
        style={{ height: HANDLE_HEIGHT }}
      >
        <View className="mb-1 h-1 w-9 rounded-full bg-outline" />
      </Pressable>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <View
          className="px-4 pb-1"
          onLayout={({ nativeEvent }) =>
            !isExpanded &&
            nativeEvent.layout.height > 0 &&
            onCollapsedHeightChange(nativeEvent.layout.height + HANDLE_HEIGHT)
          }
        >
          <Timeline />
          {hasSummary && !isExpanded && <EventSummary layout="row" />}
        </View>
        {isExpanded && (
          <View className="px-4 pb-6 pt-1">
            <Details />
          </View>
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
};
