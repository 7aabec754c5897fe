import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { Card, ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { MoonDisc } from '@/components/drawings/MoonDisc';
import { computeCrescentVisibility } from '@/domain/astronomy/crescent-visibility';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { formatNumber } from '@/helpers/format-number';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { HillClearanceCard } from '../hill-clearance/HillClearanceCard';
import { BodyEventTiles } from './BodyEventTiles';
import { PositionRow } from './PositionRow';

const PhaseCard = (): ReactElement => {
  const { formatDistance } = useFormatter();
  const isSouthern = usePinStore((state) => state.primary.lat < 0);
  const { name, illuminationFraction, isWaxing, distanceKm } = computeMoonPhase(
    useTimeStore((state) => state.selectedTimeMs),
  );
  return (
    <Card className="flex-row items-center gap-4 p-3.5">
      <MoonDisc
        size={76}
        illuminationFraction={illuminationFraction}
        isWaxing={isWaxing}
        rotationDeg={isSouthern ? 180 : 0}
      />
      <View className="flex-1 gap-0.5">
        <AppText variant="value">{t(`astronomy.phase.${name}`)}</AppText>
        <AppText color="moon">
          {t('astronomy.illumination', { percent: formatNumber(illuminationFraction * 100, 1) })}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('details.moon.distance', { distance: formatDistance(distanceKm * 1000) })}
        </AppText>
      </View>
    </Card>
  );
};

const CrescentRow = (): ReactElement => {
  const { formatTime } = useFormatter();
  const visibility = computeCrescentVisibility(
    usePinStore((state) => state.primary),
    useDayPlan().range,
  );
  const title = t('details.moon.crescent');
  if (visibility.status !== 'rated')
    return <ListRow title={title} detail={t(`details.moon.status.${visibility.status}`)} />;
  const { code, bestTimeMs } = visibility;
  return (
    <ListRow
      title={title}
      detail={t('details.moon.crescentDetail', {
        meaning: t(`details.moon.code.${code}`),
        time: formatTime(bestTimeMs),
      })}
      value={t('details.moon.crescentCode', { code })}
      onPress={() => selectTime(bestTimeMs)}
    />
  );
};

export const MoonDetails = (): ReactElement => (
  <>
    <PhaseCard />
    <BodyEventTiles body="moon" />
    <HillClearanceCard body="moon" />
    <ListCard>
      <PositionRow body="moon" />
      <CrescentRow />
    </ListCard>
  </>
);
