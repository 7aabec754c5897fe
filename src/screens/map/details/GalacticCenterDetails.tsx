import type { ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { ColorDot } from '@/components/controls/ColorDot';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { computeMilkyWayNight } from '@/domain/astronomy/milky-way-night';
import { getLocalNightRange } from '@/domain/time/local-day';
import type { TimeRange } from '@/domain/types';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import type { ColorToken } from '@/theme/palette';

import { BodyEventTiles } from './BodyEventTiles';
import { PeriodRow } from './PeriodRow';
import { PositionRow } from './PositionRow';

/** Before this hour the night in progress is shown, and from it the coming one. */
const NIGHT_ROLLOVER_HOUR = 8;

export const GalacticCenterDetails = (): ReactElement => {
  const { formatShortDate } = useFormatter();
  const range = getLocalNightRange(
    useSelectedDate(NIGHT_ROLLOVER_HOUR),
    usePinStore((state) => state.timeZoneId),
  );
  const { darkRanges, visibleRanges, moonFreeRanges } = computeMilkyWayNight(useObserver(), range);

  const renderRows = (
    title: string,
    color: ColorToken,
    periods: TimeRange[],
    absenceText: string,
  ): ReactElement[] =>
    periods.length > 0
      ? periods.map((period, index) => (
          <PeriodRow key={index} title={title} color={color} period={period} bounds={range} />
        ))
      : [<ListRow key="absent" leading={<ColorDot color="outline" />} title={title} detail={absenceText} />];

  return (
    <>
      <BodyEventTiles body="galacticCenter" />
      <Section title={t('details.galacticCenter.night', { date: formatShortDate(range.startMs) })}>
        <ListCard>
          {renderRows(t('details.darkness'), 'dotAstronomical', darkRanges, t('details.neverDark'))}
          {darkRanges.length > 0 &&
            renderRows(
              t('details.galacticCenter.visible'),
              'galacticCenter',
              visibleRanges,
              t('details.galacticCenter.notUpInDark'),
            )}
          {visibleRanges.length > 0 &&
            renderRows(
              t('details.galacticCenter.moonFree'),
              'accent',
              moonFreeRanges,
              t('details.galacticCenter.moonAlwaysUp'),
            )}
        </ListCard>
      </Section>
      <ListCard>
        <PositionRow body="galacticCenter" />
      </ListCard>
    </>
  );
};
