import type { ReactElement } from 'react';

import { ListRow } from '@/components/controls/ListRow';
import type { ShootingNight } from '@/domain/search/milky-way-search';
import { formatDuration } from '@/helpers/format-time';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { formatIsoDate } from '../format-iso-date';
import { NightChart } from './NightChart';

interface NightRowProps {
  night: ShootingNight;
  onPress: (night: ShootingNight) => void;
}

export const NightRow = ({ night, onPress }: NightRowProps): ReactElement => {
  const { formatTimeRange } = useFormatter();
  return (
    <ListRow
      title={t('find.milkyWay.night', { date: formatIsoDate(night.isoDate) })}
      detail={[formatDuration(night.durationMs), ...night.windows.map(formatTimeRange)].join(' · ')}
      value={<NightChart night={night} />}
      onPress={() => onPress(night)}
    />
  );
};
