import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';
import { t } from '@/i18n';

export const NotFoundScreen = (): ReactElement => (
  <ScreenScrollView>
    <EmptyState title={t('common.notFound.title')} message={t('common.notFound.message')}>
      <ActionButton label={t('common.notFound.action')} onPress={() => router.replace('/')} />
    </EmptyState>
  </ScreenScrollView>
);
