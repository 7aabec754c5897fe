import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({ title, children }: SectionProps): ReactElement => (
  <View className="gap-2 pt-1">
    <AppText variant="heading" role="heading">
      {title}
    </AppText>
    {children}
  </View>
);
