import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  /** The button that resolves the notice. */
  children?: ReactNode;
}

/** A warning that stays on screen. */
export const Notice = ({ icon, title, message, children }: NoticeProps): ReactElement => (
  <Card className="gap-3 p-3.5">
    <View className="flex-row gap-3" aria-live="polite">
      <Icon name={icon} color="warning" />
      <View className="flex-1 gap-0.5">
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText color={title ? 'secondary' : 'primary'}>{message}</AppText>
      </View>
    </View>
    {children}
  </Card>
);
