import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import type { Location } from '@/domain/locations/location';
import { describeSyncAge } from '@/helpers/describe-sync-age';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { t } from '@/i18n';
import { useTimeStore } from '@/stores/time.store';

const FIELDS = ['name', 'coordinates', 'notes'] as const;

const describeFields = (location: Location): Record<(typeof FIELDS)[number], string> => ({
  name: location.name,
  coordinates: formatCoordinates(location, PRECISE_COORDINATE_DIGIT_COUNT),
  notes: location.notes || t('sync.conflict.noNotes'),
});

interface VersionCardProps {
  title: string;
  location: Location;
  /** Fields that differ from this version are marked. */
  otherVersion: Location | null;
  children: ReactNode;
}

export const VersionCard = ({ title, location, otherVersion, children }: VersionCardProps): ReactElement => {
  const age = useTimeStore((state) => describeSyncAge(Date.parse(location.updatedAt), state.nowMs));
  const values = describeFields(location);
  const otherValues = describeFields(otherVersion ?? location);
  return (
    <Card className="min-w-64 flex-1 gap-2.5 p-3.5">
      <View className="flex-row items-baseline justify-between gap-2">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {age}
        </AppText>
      </View>
      {FIELDS.map((field) => {
        const isDifferent = values[field] !== otherValues[field];
        const label = t(`sync.conflict.${field}`);
        return (
          <View key={field}>
            <AppText variant="caption" color={isDifferent ? 'warning' : 'secondary'}>
              {isDifferent ? t('sync.conflict.differs', { field: label }) : label}
            </AppText>
            <AppText selectable>{values[field]}</AppText>
          </View>
        );
      })}
      <View className="grow justify-end pt-1">{children}</View>
    </Card>
  );
};
