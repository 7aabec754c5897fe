import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { deleteOfflineRegion, retryOfflineRegion, showOfflineRegion } from '@/actions/offline-regions';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { ProgressBar } from '@/components/controls/ProgressBar';
import { MapThumbnail } from '@/components/drawings/MapThumbnail';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { estimateRegionBytes, type OfflineRegion } from '@/domain/offline/offline-region';
import { formatBytes } from '@/helpers/format-number';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';
import type { ColorToken } from '@/theme/palette';

import { STYLE_MAP_TYPES } from './style-map-types';

const STATUS_COLORS: Record<OfflineRegion['status'], ColorToken> = {
  queued: 'secondary',
  downloading: 'warning',
  complete: 'accent',
  failed: 'danger',
};

interface RegionCardProps {
  region: OfflineRegion;
}

export const RegionCard = ({ region }: RegionCardProps): ReactElement => {
  const { name, status, styleType } = region;
  const services = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const percent = useOfflineRegionsStore((state) => (status === 'downloading' ? state.downloadPercent : 0));
  const [isConfirming, setIsConfirming] = useState(false);
  const size =
    status === 'complete'
      ? formatBytes(region.bytes)
      : t('offline.estimate', { size: formatBytes(estimateRegionBytes(region)) });

  return (
    <Card>
      <ListRow
        leading={
          <View className="overflow-hidden rounded-control">
            <MapThumbnail mapType={STYLE_MAP_TYPES[styleType]} size={48} />
          </View>
        }
        title={name}
        detail={`${t(`offline.style.${styleType}`)} · ${size}`}
        onPress={status === 'complete' ? () => showOfflineRegion(region) : undefined}
        accessory={
          <IconButton
            icon="trash-can-outline"
            color="secondary"
            label={t('offline.deleteRegion', { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <View className="gap-3 px-3.5 pb-3.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-row">
            <Chip dotColor={STATUS_COLORS[status]} label={t(`offline.status.${status}`, { percent })} />
          </View>
          <View className="flex-1">
            {status === 'downloading' && (
              <ProgressBar label={t('offline.progress', { name })} fraction={percent / 100} />
            )}
            {(status === 'failed' || (status === 'queued' && !isOnline)) && (
              <AppText variant="caption" color="secondary">
                {t(status === 'failed' ? 'offline.failedAdvice' : 'offline.waitingForConnection')}
              </AppText>
            )}
          </View>
        </View>
        {status === 'failed' && (
          <ActionButton
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void retryOfflineRegion(services, region)}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('offline.deleteTitle')}
          message={t('offline.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => void deleteOfflineRegion(services, region)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};
