import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';

interface SpinnerProps {
  label?: string;
}

export const Spinner = ({ label = t('common.loading') }: SpinnerProps): ReactElement => (
  <ActivityIndicator aria-label={label} color={usePalette().accent} />
);
