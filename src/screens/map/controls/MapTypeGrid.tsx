import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { MapThumbnail } from '@/components/drawings/MapThumbnail';
import { isMapTypeAvailable } from '@/domain/map-types';
import { MAP_TYPES } from '@/domain/settings';
import { useMapType } from '@/hooks/use-map-type';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { updateSettings } from '@/stores/settings.store';

export const MapTypeGrid = (): ReactElement => {
  const { offlinePacks } = useServices();
  const activeType = useMapType();
  const lat = usePinStore((state) => state.primary.lat);
  const mapTypes = MAP_TYPES.filter((mapType) => mapType !== 'offline' || offlinePacks);

  return (
    <View className="gap-2">
      <View role="radiogroup" className="flex-row flex-wrap gap-y-2">
        {mapTypes.map((mapType) => {
          const isActive = mapType === activeType;
          const isAvailable = isMapTypeAvailable(mapType, lat);
          return (
            <Pressable
              key={mapType}
              role="radio"
              aria-label={t(`mapTypes.name.${mapType}`)}
              aria-checked={isActive}
              disabled={!isAvailable}
              onPress={() => updateSettings({ mapType })}
              className={`w-1/4 items-center gap-1 active:opacity-60 ${isAvailable ? 'opacity-100' : 'opacity-30'}`}
            >
              <View
                className={`rounded-2xl border-2 p-0.5 ${isActive ? 'border-accent' : 'border-transparent'}`}
              >
                <View className="overflow-hidden rounded-card">
                  <MapThumbnail mapType={mapType} size={62} />
                </View>
              </View>
              <AppText
                variant="caption"
                color={isActive ? 'accent' : 'primary'}
                maxFontSizeMultiplier={1.2}
                className="text-center"
              >
                {t(`mapTypes.name.${mapType}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      {!isMapTypeAvailable('terrain', lat) && (
        <AppText variant="caption" color="warning">
          {t('mapTypes.latitudeNote')}
        </AppText>
      )}
    </View>
  );
};
