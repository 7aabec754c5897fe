import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';
import { t } from '@/i18n';

interface FailureScreenProps {
  title: string;
  message: string;
  error: unknown;
  onRetry: () => void;
}

const FailureScreen = ({ title, message, error, onRetry }: FailureScreenProps): ReactElement => (
  <View className="flex-1 bg-screen">
    <ScreenScrollView>
      <EmptyState title={title} message={message}>
        <ActionButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
        <AppText variant="caption" color="secondary" selectable numberOfLines={4} className="text-center">
          {String(error)}
        </AppText>
      </EmptyState>
    </ScreenScrollView>
  </View>
);

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => (
  <FailureScreen
    title={t('common.failure.crashTitle')}
    message={t('common.failure.crashMessage')}
    error={error}
    onRetry={() => void retry()}
  />
);

export const StartupFailureScreen = ({
  error,
  onRetry,
}: Pick<FailureScreenProps, 'error' | 'onRetry'>): ReactElement => {
  // A browser lets one tab at a time hold the database file.
  const cause = String(error).includes('NoModificationAllowedError') ? 'secondTab' : 'startup';
  return (
    <FailureScreen
      title={t(`common.failure.${cause}Title`)}
      message={t(`common.failure.${cause}Message`)}
      error={error}
      onRetry={onRetry}
    />
  );
};
