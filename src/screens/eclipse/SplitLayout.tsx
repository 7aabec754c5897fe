import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/Screen';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

interface SplitLayoutProps {
  /** The map or the simulator. It does not scroll, so that a drag on it is never taken for a scroll. */
  visual: ReactNode;
  children: ReactNode;
}

export const SplitLayout = ({ visual, children }: SplitLayoutProps): ReactElement => {
  const isWide = useIsWideLayout();
  return (
    <View className={`flex-1 ${isWide ? 'flex-row' : 'flex-col'}`}>
      <View className={`flex-1 pb-3 pl-4 ${isWide ? 'min-h-0 pr-0' : 'min-h-64 pr-4'}`}>{visual}</View>
      <View className={`flex-1 ${isWide ? 'max-w-md' : 'max-w-full'}`}>
        <ScreenScrollView>{children}</ScreenScrollView>
      </View>
    </View>
  );
};
