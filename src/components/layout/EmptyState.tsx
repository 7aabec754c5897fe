import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../controls/AppText';
import { RidgeIllustration } from '../drawings/RidgeIllustration';

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

/** An empty, denied or failed state that says what to do next. */
export const EmptyState = ({
  title,
  message,
  illustration = <RidgeIllustration />,
  children,
}: EmptyStateProps): ReactElement => (
  <View className="w-full max-w-md grow justify-center gap-6 self-center py-6">
    <View className="items-center gap-2">
      {illustration}
      <AppText variant="value" role="heading" className="pt-2 text-center">
        {title}
      </AppText>
      <AppText color="secondary" className="text-center">
        {message}
      </AppText>
    </View>
    {children && <View className="gap-3">{children}</View>}
  </View>
);
