import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { selectNearestTrackPoint, selectTrackPoint } from '@/actions/find';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { IconButton } from '@/components/controls/IconButton';
import { ValueRow } from '@/components/controls/ValueRow';
import type { TrackPoint } from '@/domain/shot/observer-track';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { ShotPreviewSheet } from './ShotPreviewSheet';

interface TrackPointDetailsProps {
  body: DiscBody;
  /** In time order, and not empty. */
  points: TrackPoint[];
}

/** The measurements of the point that the pin and the time are on, or an invitation to choose one. */
export const TrackPointDetails = ({ body, points }: TrackPointDetailsProps): ReactElement => {
  const { formatDistance, formatHeight } = useFormatter();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const pin = usePinStore((state) => state.primary);
  const index = useTimeStore(({ selectedTimeMs }) =>
    points.findIndex(
      ({ lat, lon, timeMs }) => timeMs === selectedTimeMs && lat === pin.lat && lon === pin.lon,
    ),
  );
  const point = points[index];

  if (!point) {
    return (
      <>
        <Card className="grow justify-center p-3">
          <AppText color="secondary">{t(`shot.stand.hint.${body}`)}</AppText>
        </Card>
        <ActionButton
          icon="map-marker-path"
          label={t('shot.stand.nearest')}
          onPress={() => selectNearestTrackPoint(pin)}
        />
      </>
    );
  }

  return (
    <>
      <ValueRow
        values={[
          { label: t('terrain.sight.distance'), value: formatDistance(point.distanceM) },
          { label: t(`shot.stand.discSize.${body}`), value: formatHeight(point.discSizeM) },
          { label: t('shot.stand.leeway'), value: `±${formatHeight(point.leewayM)}` },
        ]}
      />
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t('shot.stand.earlier')}
          isDisabled={index === 0}
          onPress={() => selectTrackPoint(points[index - 1]!)}
        />
        <View className="flex-1">
          <ActionButton icon="camera-outline" label={t('shot.title')} onPress={() => setIsPreviewing(true)} />
        </View>
        <IconButton
          variant="floating"
          icon="chevron-right"
          label={t('shot.stand.later')}
          isDisabled={index === points.length - 1}
          onPress={() => selectTrackPoint(points[index + 1]!)}
        />
      </View>
      {isPreviewing && (
        <ShotPreviewSheet body={body} timeMs={point.timeMs} onClose={() => setIsPreviewing(false)} />
      )}
    </>
  );
};
