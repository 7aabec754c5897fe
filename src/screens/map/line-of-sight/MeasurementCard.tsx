import type { ReactElement } from 'react';

import { ValueRow } from '@/components/controls/ValueRow';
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
  return <ValueRow values={measurements} />;
};
