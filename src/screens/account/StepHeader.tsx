import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

interface StepHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

export const StepHeader = ({ icon, title, message }: StepHeaderProps): ReactElement => (
  <View className="items-center gap-2 pb-1">
    {!useIsShortWindow() && (
      <View className="my-2 h-20 w-20 items-center justify-center rounded-full border border-accent/30 bg-accent-fill/30">
        <Icon name={icon} size={38} color="accent" />
      </View>
    )}
    <AppText variant="value" role="heading" className="text-center">
      {title}
    </AppText>
    <AppText color="secondary" className="text-center">
      {message}
    </AppText>
  </View>
);
