import type { ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { ReminderBell } from '@/components/reminders/ReminderBell';
import type { DayPlan } from '@/domain/astronomy/day-plan';
import { createGoldenHourEvent } from '@/domain/reminders/resolve-reminder';
import { TIMELINE_BANDS } from '@/domain/settings';
import { getMidpointMs, sumDurationsMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { formatDuration } from '@/helpers/format-time';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';
import { BAND_DOT_COLORS } from '@/theme/astronomy-colors';

import { HillClearanceCard } from '../hill-clearance/HillClearanceCard';
import { BodyEventTiles } from './BodyEventTiles';
import { EclipseCard } from './EclipseCard';
import { PeriodRow } from './PeriodRow';
import { PositionRow } from './PositionRow';

const DAY_PARTS = ['morning', 'midday', 'evening'] as const;

/** At high latitudes a twilight or the golden hour can last through the sun's transit. */
const getDayPart = (period: TimeRange, plan: DayPlan): (typeof DAY_PARTS)[number] => {
  const noonMs = plan.sun.transits[0]?.timeMs ?? getMidpointMs(plan.range);
  if (period.endMs <= noonMs) return 'morning';
  return period.startMs >= noonMs ? 'evening' : 'midday';
};

export const SunDetails = (): ReactElement => {
  const plan = useDayPlan();
  const observer = useObserver();
  const { night, day } = plan.lightPeriods;
  const periods = TIMELINE_BANDS.flatMap((band) =>
    plan.lightPeriods[band].map((period) => ({ band, period })),
  ).sort((a, b) => a.period.startMs - b.period.startMs);

  return (
    <>
      <BodyEventTiles body="sun" />
      <EclipseCard />
      <HillClearanceCard body="sun" />
      {DAY_PARTS.map((dayPart) => {
        const rows = periods.filter(({ period }) => getDayPart(period, plan) === dayPart);
        if (rows.length === 0) return null;
        return (
          <Section key={dayPart} title={t(`details.sun.${dayPart}`)}>
            <ListCard>
              {rows.map(({ band, period }, index) => (
                <PeriodRow
                  key={index}
                  title={t(`astronomy.shortPeriod.${band}`)}
                  color={BAND_DOT_COLORS[band]}
                  period={period}
                  bounds={plan.range}
                  startAccessory={
                    band === 'golden' && (
                      <ReminderBell event={createGoldenHourEvent(observer, period.startMs)} iconSize={18} />
                    )
                  }
                />
              ))}
            </ListCard>
          </Section>
        );
      })}
      <Section title={t('details.sun.day')}>
        <ListCard>
          <PositionRow body="sun" />
          <ListRow title={t('details.sun.daylight')} value={formatDuration(sumDurationsMs(day))} />
          <ListRow
            title={t('details.darkness')}
            value={night.length > 0 ? formatDuration(sumDurationsMs(night)) : t('details.neverDark')}
          />
        </ListCard>
      </Section>
    </>
  );
};
