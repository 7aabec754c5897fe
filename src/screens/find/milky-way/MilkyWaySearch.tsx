import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { showResultOnMap } from '@/actions/find';
import { AppText } from '@/components/controls/AppText';
import { rankNights, searchMilkyWayNights, type ShootingNight } from '@/domain/search/milky-way-search';
import { useFormatter } from '@/hooks/use-formatter';
import { useJob } from '@/hooks/use-job';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import { useFindStore } from '@/stores/find.store';
import { usePinStore } from '@/stores/pin.store';

import { toNumberText } from '../number-text';
import { QueryCard } from '../QueryCard';
import { ResultsLayout } from '../ResultsLayout';
import { SearchProgress } from '../SearchProgress';
import { useTodayDate } from '../use-today-date';
import { MilkyWayForm } from './MilkyWayForm';
import { NightCalendar } from './NightCalendar';
import { NightRow } from './NightRow';
import { NoNights } from './NoNights';

/** Until this hour, "tonight" is the night that began yesterday. */
const ROLLOVER_HOUR = 6;

const getNightKey = ({ isoDate }: ShootingNight): string => isoDate;
const openNight = ({ bestTimeMs }: ShootingNight): void => showResultOnMap('galacticCenter', bestTimeMs);

export const MilkyWaySearch = (): ReactElement => {
  const { formatAzimuth } = useFormatter();
  const observer = useObserver();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const criteria = useFindStore((state) => state.milkyWayCriteria);
  const startDate = useTodayDate(ROLLOVER_HOUR);
  const [isEditing, setIsEditing] = useState(false);
  const { progress, result } = useJob(
    useCallback(
      () => searchMilkyWayNights(criteria, observer, startDate, timeZoneId),
      [criteria, observer, startDate, timeZoneId],
    ),
  );
  const rankedNights = useMemo(() => rankNights(result ?? []), [result]);
  const { minAltitudeDeg, bearingRange } = criteria;

  const overview = (
    <>
      <QueryCard
        title={t('find.milkyWay.title', { altitude: `${toNumberText(minAltitudeDeg)}°` })}
        details={[
          t('find.milkyWay.conditions'),
          bearingRange
            ? `${formatAzimuth(bearingRange.startDeg, 0)} – ${formatAzimuth(bearingRange.endDeg, 0)}`
            : t('find.milkyWay.anyDirection'),
        ]}
        onEdit={() => setIsEditing(true)}
      />
      {rankedNights.length > 0 && (
        <NightCalendar rankedNights={rankedNights} startDate={startDate} onPress={openNight} />
      )}
    </>
  );

  const renderListHeader = (): ReactElement => {
    if (!result) return <SearchProgress fraction={progress ?? 0} />;
    if (result.length === 0) return <NoNights />;
    return (
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <AppText variant="heading" role="heading">
          {t('find.milkyWay.best')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('find.milkyWay.count', { count: result.length })}
        </AppText>
      </View>
    );
  };

  return (
    <>
      <ResultsLayout
        overview={overview}
        listHeader={renderListHeader()}
        items={rankedNights}
        getKey={getNightKey}
        renderRow={(night) => <NightRow night={night} onPress={openNight} />}
      />
      {isEditing && <MilkyWayForm onClose={() => setIsEditing(false)} />}
    </>
  );
};
