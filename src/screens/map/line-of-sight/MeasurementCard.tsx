import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import type { Coordinates } from '@/domain/types';
import { formatAltitude } from '@/helpers/format-angle';
import { MISSING_VALUE } from '@/helpers/format-number';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

interface MeasurementCardProps {
  subject: Coordinates;
  elevationAngleDeg: number | null;
}

/** The distance and the bearing need no terrain, so they show offline and during a drag. */
export const MeasurementCard = ({ subject, elevationAngleDeg }: MeasurementCardProps): ReactElement => {
  const { formatAzimuth, formatDistance } = useFormatter();
  const { distanceM, bearingDeg } = measureGeodesic(
    usePinStore((state) => state.primary),
    subject,
  );
  const measurements = [
    { label: t('terrain.sight.distance'), value: formatDistance(distanceM) },
    { label: t('terrain.sight.bearing'), value: formatAzimuth(bearingDeg) },
    {
      label: t('terrain.sight.elevationAngle'),
      value: elevationAngleDeg === null ? MISSING_VALUE : formatAltitude(elevationAngleDeg),
    },
  ];
  return (
    <Card className="flex-row flex-wrap gap-x-3 gap-y-1 p-3">
      {measurements.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label} ${value}`} className="grow">
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
};
