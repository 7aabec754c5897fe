import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useConnectivityStore } from '@/stores/connectivity.store';

import { Chip } from '../controls/Chip';
import { Spinner } from '../controls/Spinner';
import { useCamera } from './camera-context';

/** Says when the map is offline, reduced to its outline, or waiting for tiles. */
export const MapStatus = (): ReactElement => {
  const hasTileProvider = useServices().map.styleUrls !== null;
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const hasStyleFailed = useCamera((state) => state.hasStyleFailed);
  const isLoadingTiles = useCamera((state) => state.isLoadingTiles);
  const retryStyle = useCamera((state) => state.retryStyle);

  return (
    <View pointerEvents="box-none" className="flex-row flex-wrap items-center justify-center gap-1.5">
      {!isOnline && (
        <Chip
          variant="floating"
          dotColor="warning"
          label={t(hasStyleFailed ? 'mapTypes.status.offlineOutline' : 'mapTypes.status.offline')}
        />
      )}
      {isOnline && hasStyleFailed && (
        <Chip variant="floating" dotColor="danger" label={t('mapTypes.status.failed')} onPress={retryStyle} />
      )}
      {isOnline && !hasTileProvider && (
        <Chip variant="floating" dotColor="secondary" label={t('mapTypes.status.noToken')} />
      )}
      {isOnline && isLoadingTiles && (
        <View className="rounded-full bg-surface/95 p-1.5">
          <Spinner label={t('mapTypes.status.loading')} />
        </View>
      )}
    </View>
  );
};
