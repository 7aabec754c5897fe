import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';

import { SharePlanSheet } from './SharePlanSheet';

export const SharePlanButton = (): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('companion.share.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SharePlanSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
