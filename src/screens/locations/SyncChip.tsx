import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { t } from '@/i18n';

export const SyncChip = (): ReactElement => (
  <Chip variant="floating" dotColor="secondary" label={t('locations.localOnly')} />
);
