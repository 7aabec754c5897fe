import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { SunlightRow } from '../sunlight/SunlightRow';
import { MapTypeGrid } from './MapTypeGrid';
import { SharePlanOptions } from './SharePlanOptions';

interface MapTypeSheetProps {
  onClose: () => void;
}

/** The map types, then one row for each overlay and tool. */
export const MapTypeSheet = ({ onClose }: MapTypeSheetProps): ReactElement => {
  const { offlinePacks } = useServices();
  const [isSharing, setIsSharing] = useState(false);
  const openOfflineMaps = (): void => {
    onClose();
    router.push('/offline-maps');
  };

  // The same sheet stays open, because iOS cannot present one while another is closing.
  if (isSharing) {
    return (
      <ModalSheet title={t('companion.share.action')} onClose={onClose}>
        <SharePlanOptions onClose={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={t('mapTypes.title')} onClose={onClose}>
      <MapTypeGrid />
      <ListCard>
        <SunlightRow />
        {offlinePacks && (
          <ListRow
            leading={<Icon name="download-outline" />}
            title={t('offline.title')}
            detail={t('offline.rowDetail')}
            hasChevron
            onPress={openOfflineMaps}
          />
        )}
        <ListRow
          leading={<Icon name="share-variant-outline" />}
          title={t('companion.share.action')}
          hasChevron
          onPress={() => setIsSharing(true)}
        />
      </ListCard>
    </ModalSheet>
  );
};
