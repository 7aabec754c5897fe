import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';

import { AppText } from '../controls/AppText';
import { IconButton } from '../controls/IconButton';
import { ThemeScope } from '../ThemeScope';

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet over the current screen, or a centered dialog in the wide layout. Mount it to open it. */
export const ModalSheet = ({ title, onClose, footer, children }: ModalSheetProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const paddingBottom = 16 + (isWide ? 0 : insets.bottom);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-input/60" />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
          <View
            pointerEvents="box-none"
            className={`flex-1 items-center ${isWide ? 'justify-center' : 'justify-end'}`}
            style={{ paddingTop: insets.top + 12, paddingBottom: isWide ? Math.max(12, insets.bottom) : 0 }}
          >
            <View
              className={`w-full max-w-lg shrink border-raised bg-screen ${isWide ? 'rounded-sheet border' : 'rounded-t-sheet border-t'}`}
            >
              <View className="flex-row items-center py-2 pl-4 pr-2">
                <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} color="secondary" onPress={onClose} />
              </View>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4" style={{ paddingBottom: footer ? 4 : paddingBottom }}>
                  {children}
                </View>
              </ScrollView>
              {footer && (
                <View className="px-4 pt-2" style={{ paddingBottom }}>
                  {footer}
                </View>
              )}
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
};
