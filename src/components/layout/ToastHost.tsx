import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastContent } from '@/actions/toast';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import type { ColorToken } from '@/theme/palette';

import { AppText } from '../controls/AppText';
import { Icon, type IconName } from '../controls/Icon';

const ICONS: Record<ToastContent['kind'], { name: IconName; color: ColorToken }> = {
  success: { name: 'check-circle', color: 'accent' },
  info: { name: 'information', color: 'secondary' },
  error: { name: 'alert-circle', color: 'danger' },
};

const TAB_BAR_CLEARANCE = 68;
const WIDE_LAYOUT_MARGIN = 12;

const ToastCard = ({
  props: { kind, title, message, action },
  hide,
  isVisible,
}: ToastConfigParams<ToastContent>): ReactElement => (
  <View
    role="alert"
    aria-hidden={!isVisible}
    className="w-11/12 max-w-md flex-row items-center gap-3 rounded-card border border-outline/60 bg-raised px-3.5"
  >
    <Icon {...ICONS[kind]} />
    <View className="flex-1 py-3">
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      {message ? (
        <AppText variant="caption" color="secondary">
          {message}
        </AppText>
      ) : null}
    </View>
    {action && (
      <Pressable
        role="button"
        disabled={!isVisible}
        className="min-h-11 min-w-11 justify-center active:opacity-60"
        onPress={() => {
          hide();
          action.onPress();
        }}
      >
        <AppText variant="label" color="accent">
          {action.label}
        </AppText>
      </Pressable>
    )}
  </View>
);

// The library renders its `success` type, hidden, until the first toast is shown.
const TOAST_CONFIG: ToastConfig = { success: () => null, message: (params) => <ToastCard {...params} /> };

export const ToastHost = (): ReactElement => {
  const margin = useIsWideLayout() ? WIDE_LAYOUT_MARGIN : TAB_BAR_CLEARANCE;
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={useSafeAreaInsets().bottom + margin} />;
};
