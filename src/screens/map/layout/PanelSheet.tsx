import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { closeMapPanel } from '@/stores/map-view.store';

interface PanelSheetProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Holds a panel over the bottom of the map. A downward swipe on its handle closes it. */
export const PanelSheet = ({ onHeightChange, children }: PanelSheetProps): ReactElement => (
  <View
    className="absolute inset-x-0 bottom-0 max-h-[58%] rounded-t-sheet border-t border-raised bg-screen"
    onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
  >
    <GestureDetector
      gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(closeMapPanel)}
    >
      <View collapsable={false} className="z-10 -mb-3 h-6 w-40 items-center self-center pt-2">
        <View className="h-1 w-9 rounded-full bg-outline" />
      </View>
    </GestureDetector>
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4 pb-3">
      {children}
    </ScrollView>
  </View>
);
