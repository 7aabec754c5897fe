import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { IconButton } from '@/components/controls/IconButton';
import { NIGHT_COUNT, type ShootingNight } from '@/domain/search/milky-way-search';
import { getMonthStartDate, listMonthWeeks } from '@/domain/time/calendar-month';
import { addDaysToDate } from '@/domain/time/local-day';
import { t } from '@/i18n';

import { formatIsoMonth } from '../format-iso-date';
import { NightCell } from './NightCell';

const [SUNDAY = '', ...OTHER_WEEKDAYS] = t('common.weekdays').split(' ');
const WEEKDAYS = [...OTHER_WEEKDAYS, SUNDAY];

interface NightCalendarProps {
  /** Longest first, and not empty. The calendar opens on the month of the first. */
  rankedNights: ShootingNight[];
  startDate: string;
  onPress: (night: ShootingNight) => void;
}

export const NightCalendar = ({ rankedNights, startDate, onPress }: NightCalendarProps): ReactElement => {
  const bestNight = rankedNights[0]!;
  const [monthStartDate, setMonthStartDate] = useState(getMonthStartDate(bestNight.isoDate));
  const endDate = addDaysToDate(startDate, NIGHT_COUNT - 1);
  const nextMonthDate = getMonthStartDate(monthStartDate, 1);

  return (
    <Card className="gap-0.5 px-1.5 pb-2.5">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label={t('find.milkyWay.previousMonth')}
          isDisabled={monthStartDate <= startDate}
          onPress={() => setMonthStartDate(getMonthStartDate(monthStartDate, -1))}
        />
        <AppText variant="heading" role="heading">
          {formatIsoMonth(monthStartDate)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('find.milkyWay.nextMonth')}
          isDisabled={nextMonthDate > endDate}
          onPress={() => setMonthStartDate(nextMonthDate)}
        />
      </View>
      <View aria-hidden className="flex-row gap-0.5 pb-1">
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="tab"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStartDate).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {week.map((isoDate, dayIndex) => (
            <View key={dayIndex} className="flex-1">
              {isoDate && (
                <NightCell
                  isoDate={isoDate}
                  isSearched={isoDate >= startDate && isoDate <= endDate}
                  night={rankedNights.find((night) => night.isoDate === isoDate)}
                  maxDurationMs={bestNight.durationMs}
                  onPress={onPress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
      <AppText variant="caption" color="secondary" className="px-2 pt-1.5">
        {t('find.milkyWay.legend')}
      </AppText>
    </Card>
  );
};
