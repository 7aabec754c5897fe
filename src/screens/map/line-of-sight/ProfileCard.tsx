import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { Spinner } from '@/components/controls/Spinner';
import { computeIntrusionM, type LineOfSight } from '@/domain/terrain/line-of-sight';
import { describeTerrainStatus, type PendingTerrainStatus } from '@/helpers/describe-terrain-status';
import { useFormatter } from '@/hooks/use-formatter';
import type { TerrainResult } from '@/hooks/use-terrain-query';
import { t } from '@/i18n';

import { ProfileChart } from './ProfileChart';

const PendingProfile = ({ status }: { status: PendingTerrainStatus }): ReactElement => (
  <View className="grow items-center justify-center gap-1">
    {status === 'loading' ? <Spinner /> : <Icon name="cloud-off-outline" size={26} />}
    <AppText variant="label">{describeTerrainStatus(status)}</AppText>
    {status !== 'loading' && (
      <AppText variant="caption" color="secondary" className="text-center">
        {t(`terrain.statusDetail.${status}`)}
      </AppText>
    )}
  </View>
);

const Profile = ({ lineOfSight }: { lineOfSight: LineOfSight }): ReactElement => {
  const { formatDistance, formatHeight } = useFormatter();
  const { samples, obstruction } = lineOfSight;
  const start = formatHeight(samples[0]!.elevationM);
  const end = formatHeight(samples.at(-1)!.elevationM);
  return (
    <>
      <View className="flex-row">
        {obstruction ? (
          <Chip
            dotColor="danger"
            label={t('terrain.sight.blocked', { distance: formatDistance(obstruction.distanceM) })}
          />
        ) : (
          <Chip dotColor="accent" label={t('terrain.sight.clear')} />
        )}
      </View>
      <ProfileChart lineOfSight={lineOfSight} label={t('terrain.sight.chart', { start, end })} />
      <View className="flex-row justify-between gap-2">
        <AppText variant="caption" color="secondary">
          {start}
        </AppText>
        {obstruction && (
          <AppText variant="caption" color="danger" numberOfLines={1} className="shrink">
            {t('terrain.sight.intrusion', { height: formatHeight(computeIntrusionM(obstruction)) })}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {end}
        </AppText>
      </View>
    </>
  );
};

interface ProfileCardProps {
  result: TerrainResult<LineOfSight>;
}

/** Every state has the same height, so the map does not move under a dragged pin. */
export const ProfileCard = ({ result }: ProfileCardProps): ReactElement => (
  <Card className="min-h-[164px] gap-1 p-3">
    {result.status === 'ready' ? (
      <Profile lineOfSight={result.value} />
    ) : (
      <PendingProfile status={result.status} />
    )}
  </Card>
);
