import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { findDownloadedRegion } from '@/domain/offline/offline-region';
import { useMapType } from '@/hooks/use-map-type';
import { type MessageKey, t } from '@/i18n';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

const useNoticeKey = (): MessageKey | null => {
  const chosenType = useSettingsStore((state) => state.mapType);
  const activeType = useMapType();
  const regions = useOfflineRegionsStore((state) => state.regions);
  const isInRegion = usePinStore((state) => findDownloadedRegion(regions, state.primary) !== undefined);

  if (activeType !== chosenType) return 'mapTypes.latitudeFallback';
  if (activeType !== 'offline' || isInRegion) return null;
  return regions.some(({ status }) => status === 'complete')
    ? 'mapTypes.outsideRegions'
    : 'mapTypes.noRegions';
};

/** Explains why the map does not show the chosen type at the pin. */
export const MapTypeNotice = (): ReactElement | null => {
  const noticeKey = useNoticeKey();
  if (!noticeKey) return null;
  const isLink = noticeKey !== 'mapTypes.latitudeFallback';
  return (
    <Pressable
      role={isLink ? 'button' : 'status'}
      onPress={isLink ? () => router.push('/offline-maps') : undefined}
      className="min-h-11 justify-center rounded-card border border-raised bg-surface/95 px-3 py-1.5"
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        {t(noticeKey)}
      </AppText>
    </Pressable>
  );
};
