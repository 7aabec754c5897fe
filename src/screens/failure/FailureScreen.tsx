import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';
import { t } from '@/i18n';

interface FailureScreenProps {
  cause: 'crash' | 'startup' | 'secondTab';
  errorText?: string;
  onRetry: () => void;
}

const FailureScreen = ({ cause, errorText, onRetry }: FailureScreenProps): ReactElement => (
  <View className="flex-1 bg-screen">
    <ScreenScrollView>
      <EmptyState title={t(`common.failure.${cause}Title`)} message={t(`common.failure.${cause}Message`)}>
        <ActionButton label={t('common.retry')} icon="refresh" onPress={onRetry} />
        {errorText ? (
          <AppText variant="caption" color="secondary" selectable numberOfLines={4} className="text-center">
            {errorText}
          </AppText>
        ) : null}
      </EmptyState>
    </ScreenScrollView>
  </View>
);

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => (
  <FailureScreen cause="crash" errorText={String(error)} onRetry={() => void retry()} />
);

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export const StartupFailureScreen = ({ error, onRetry }: StartupFailureScreenProps): ReactElement =>
  // A browser lets one tab at a time hold the database file. expo-sqlite opens it only once for each page load.
  String(error).includes('NoModificationAllowedError') ? (
    <FailureScreen cause="secondTab" onRetry={() => void reloadAppAsync()} />
  ) : (
    <FailureScreen cause="startup" errorText={String(error)} onRetry={onRetry} />
  );
