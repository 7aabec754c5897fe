import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/actions/navigation';
import { t } from '@/i18n';

import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title. A pushed screen has a back button, and covers the tab bar. */
  kind: 'tab' | 'pushed';
  headerAccessory?: ReactNode;
  /** Lets a map use the whole of a wide window. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A titled screen inside the safe area. Put a ScreenScrollView or a virtualized list in it. */
export const Screen = ({
  title,
  subtitle,
  kind,
  headerAccessory,
  isFullWidth = false,
  children,
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const isPushed = kind === 'pushed';
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-screen">
      <View
        className="flex-1 items-center"
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingLeft: isPushed ? insets.left : 0,
          paddingBottom: isPushed ? insets.bottom : 0,
        }}
      >
        <View className={`w-full flex-1 ${isFullWidth ? 'max-w-full' : 'max-w-3xl'}`}>
          <View className={`min-h-16 flex-row items-center gap-1 pr-4 ${isPushed ? 'pl-1' : 'pl-4'}`}>
            {isPushed && <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
            <View className="flex-1">
              <AppText variant={isPushed ? 'heading' : 'title'} role="heading" numberOfLines={1}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="secondary" numberOfLines={1}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {headerAccessory}
          </View>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
};

interface ScreenScrollViewProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export const ScreenScrollView = ({ refreshControl, children }: ScreenScrollViewProps): ReactElement => (
  <ScrollView
    refreshControl={refreshControl}
    keyboardShouldPersistTaps="handled"
    contentContainerClassName="grow gap-3 px-4 pb-6"
  >
    {children}
  </ScrollView>
);
