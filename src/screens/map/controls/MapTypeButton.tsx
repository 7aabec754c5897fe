import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';

import { MapTypeSheet } from './MapTypeSheet';

export const MapTypeButton = (): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="layers-outline" label={t('mapTypes.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <MapTypeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
