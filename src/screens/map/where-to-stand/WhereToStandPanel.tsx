import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { fitMapToPins, openLineOfSight } from '@/actions/secondary-pin';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { DiscBodyControl } from '@/components/controls/DiscBodyControl';
import { IconButton } from '@/components/controls/IconButton';
import { Spinner } from '@/components/controls/Spinner';
import { useCamera } from '@/components/map/camera-context';
import { TRACK_DISTANCE_LIMITS_M } from '@/domain/shot/observer-track';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { closeMapPanel } from '@/stores/map-view.store';
import { setObserverTrack, setTrackBody, useObserverTrackStore } from '@/stores/observer-track.store';

import { TrackPointDetails } from './TrackPointDetails';
import { useObserverTrack } from './use-observer-track';

export const WhereToStandPanel = (): ReactElement => {
  const { formatDistance } = useFormatter();
  const body = useObserverTrackStore((state) => state.body);
  const { observerTrack, assumesLevelGround } = useObserverTrack(body);
  useEffect(() => {
    setObserverTrack(observerTrack);
    return () => setObserverTrack(null);
  }, [observerTrack]);

  const coveredHeight = useCamera((state) => state.viewport.insets.bottom);
  useEffect(fitMapToPins, [coveredHeight]);

  return (
    <View testID="where-to-stand" className="gap-2">
      <View className="-mx-2 -mb-1 flex-row items-center">
        <IconButton icon="chevron-left" label={t('shot.stand.back')} onPress={openLineOfSight} />
        <View className="flex-1">
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {t('shot.stand.title')}
          </AppText>
          <AppText variant="caption" color={assumesLevelGround ? 'warning' : 'secondary'}>
            {t(assumesLevelGround ? 'shot.stand.level' : 'shot.stand.onTerrain')}
          </AppText>
        </View>
        <IconButton icon="close" color="secondary" label={t('terrain.sight.close')} onPress={closeMapPanel} />
      </View>
      <DiscBodyControl value={body} onChange={setTrackBody} />
      {/* Every state has about the same height, so the map does not move between them. */}
      <View className="min-h-[118px] gap-2">
        {observerTrack === null && (
          <Card className="grow items-center justify-center gap-1">
            <Spinner />
            <AppText variant="label">{t('shot.stand.computing')}</AppText>
          </Card>
        )}
        {observerTrack?.length === 0 && (
          <Card className="grow justify-center gap-1 p-3">
            <AppText variant="label" className="text-center">
              {t('shot.stand.emptyTitle')}
            </AppText>
            <AppText variant="caption" color="secondary" className="text-center">
              {t('shot.stand.emptyMessage', {
                near: formatDistance(TRACK_DISTANCE_LIMITS_M.min),
                far: formatDistance(TRACK_DISTANCE_LIMITS_M.max),
              })}
            </AppText>
          </Card>
        )}
        {observerTrack?.[0] && <TrackPointDetails body={body} points={observerTrack.flat()} />}
      </View>
    </View>
  );
};
