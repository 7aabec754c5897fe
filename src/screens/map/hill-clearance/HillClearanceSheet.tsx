import type { ReactElement } from 'react';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { Card, ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { ModalSheet } from '@/components/layout/ModalSheet';
import type { HillClearance } from '@/domain/terrain/hill-clearance';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { sumDurationsMs } from '@/domain/time/time-range';
import { formatAngle } from '@/helpers/format-angle';
import { formatDuration } from '@/helpers/format-time';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { EVENT_COLORS } from '@/theme/astronomy-colors';

import { SkylineChart } from './SkylineChart';

interface HillClearanceSheetProps {
  body: DiscBody;
  clearance: HillClearance;
  onClose: () => void;
}

export const HillClearanceSheet = ({ body, clearance, onClose }: HillClearanceSheetProps): ReactElement => {
  const { formatAzimuth, formatDistance, formatTime } = useFormatter();
  const goToTime = (timeMs: number): void => {
    selectTime(timeMs);
    onClose();
  };

  return (
    <ModalSheet title={t(`terrain.clearance.sheetTitle.${body}`)} onClose={onClose}>
      <Card>
        <SkylineChart body={body} clearance={clearance} />
      </Card>
      <ListCard>
        {clearance.crossings.map(({ kind, timeMs, altitudeDeg, azimuthDeg, distanceM }) => (
          <ListRow
            key={timeMs}
            leading={
              kind === 'appears' ? (
                <Icon name="arrow-top-right" color={EVENT_COLORS[body].rise} />
              ) : (
                <Icon name="arrow-bottom-right" color={EVENT_COLORS[body].set} />
              )
            }
            title={t(`terrain.clearance.crossing.${kind}`)}
            detail={t('terrain.clearance.skyline', {
              angle: formatAngle(altitudeDeg),
              azimuth: formatAzimuth(azimuthDeg, 0),
              distance: formatDistance(distanceM),
            })}
            value={formatTime(timeMs)}
            onPress={() => goToTime(timeMs)}
          />
        ))}
        <ListRow
          leading={<Icon name="timer-outline" />}
          title={t(`terrain.clearance.total.${body}`)}
          value={formatDuration(sumDurationsMs(clearance.visiblePeriods))}
        />
      </ListCard>
      <AppText variant="caption" color="secondary">
        {t('terrain.clearance.note')}
      </AppText>
    </ModalSheet>
  );
};
