import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

export const ArButton = (): ReactElement | null =>
  useServices().ar && (
    <IconButton
      variant="primary"
      icon="camera-outline"
      label={t('ar.open')}
      onPress={() => router.push('/ar')}
    />
  );
