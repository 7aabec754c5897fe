import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';

import { MapTypeSheet } from './MapTypeSheet';
import { SharePlanSheet } from './SharePlanSheet';

export const MapTypeButton = (): ReactElement => {
  const [openSheet, setOpenSheet] = useState<'mapType' | 'share' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <IconButton icon="layers-outline" label={t('mapTypes.open')} onPress={() => setOpenSheet('mapType')} />
      {openSheet === 'mapType' && <MapTypeSheet onClose={closeSheet} onShare={() => setOpenSheet('share')} />}
      {openSheet === 'share' && <SharePlanSheet onClose={closeSheet} />}
    </>
  );
};
