import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { removeSecondaryPin, revealBothPins, swapPins } from '@/actions/secondary-pin';
import { AppText } from '@/components/controls/AppText';
import { IconButton } from '@/components/controls/IconButton';
import { useCamera } from '@/components/map/camera-context';
import { findLocationAt } from '@/domain/locations/query-locations';
import { useLineOfSight, useSubject } from '@/hooks/use-line-of-sight';
import { t } from '@/i18n';
import { useLocationsStore } from '@/stores/locations.store';
import { closeMapPanel } from '@/stores/map-view.store';

import { HeightTiles } from './HeightTiles';
import { MeasurementCard } from './MeasurementCard';
import { ProfileCard } from './ProfileCard';
import { SubjectActions } from './SubjectActions';

export const LineOfSightPanel = (): ReactElement | null => {
  const subject = useSubject();
  const result = useLineOfSight();
  const name = useLocationsStore(
    ({ locations }) => subject && findLocationAt(locations, subject, null)?.name,
  );

  const coveredHeight = useCamera((state) => state.viewport.insets.bottom);
  useEffect(revealBothPins, [coveredHeight]);

  if (!subject) return null;
  return (
    <View testID="line-of-sight" className="gap-2">
      <View className="-mb-1 -mr-2 flex-row items-center">
        <View className="flex-1">
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {name ? t('terrain.sight.titleTo', { name }) : t('terrain.sight.title')}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
            {t('terrain.sight.hint')}
          </AppText>
        </View>
        <IconButton icon="swap-horizontal" label={t('terrain.sight.swap')} onPress={swapPins} />
        <IconButton
          icon="map-marker-remove-outline"
          label={t('terrain.sight.remove')}
          onPress={removeSecondaryPin}
        />
        <IconButton icon="close" color="secondary" label={t('terrain.sight.close')} onPress={closeMapPanel} />
      </View>
      <MeasurementCard subject={subject} elevationAngleDeg={result.value?.top.altitudeDeg ?? null} />
      <ProfileCard result={result} />
      <HeightTiles subjectHeightM={subject.heightAboveGroundM} />
      <SubjectActions />
    </View>
  );
};
