import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Icon, type IconName } from '@/components/controls/Icon';

/** On a shorter screen the icon would push the field under the keyboard. */
const MIN_HEIGHT_WITH_ICON = 700;

interface StepHeaderProps {
  icon: IconName;
  title: string;
  message: string;
}

export const StepHeader = ({ icon, title, message }: StepHeaderProps): ReactElement => (
  <View className="items-center gap-2 pb-1">
    {useWindowDimensions().height >= MIN_HEIGHT_WITH_ICON && (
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
