import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

interface ArButtonProps {
  variant: 'primary' | 'accent';
}

export const ArButton = ({ variant }: ArButtonProps): ReactElement | null =>
  useServices().ar && (
    <IconButton
      variant={variant}
      icon="camera-outline"
      label={t('ar.open')}
      onPress={() => router.push('/ar')}
    />
  );
