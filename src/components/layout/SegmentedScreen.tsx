import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';

import { Screen } from './Screen';

interface SegmentedScreenProps extends ComponentProps<typeof Screen> {
  /** The SegmentedControl that switches the content. */
  control: ReactElement;
}

/** A Screen whose control is below the title in portrait, and beside it in the wide layout. */
export const SegmentedScreen = ({
  control,
  headerAccessory,
  children,
  ...screenProps
}: SegmentedScreenProps): ReactElement => {
  const isWide = useIsWideLayout();
  return (
    <Screen
      {...screenProps}
      headerAccessory={
        <>
          {headerAccessory}
          {isWide && <View className="w-1/2 max-w-sm pl-1.5">{control}</View>}
        </>
      }
    >
      {!isWide && <View className="px-4 pb-2">{control}</View>}
      {children}
    </Screen>
  );
};
