import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { ListRow } from '@/components/controls/ListRow';
import { WallClockPicker } from '@/components/forms/WallClockPicker';
import { type DateRange, findDateRangeError, type SearchPeriod } from '@/domain/search/search-period';
import { toIsoDate } from '@/domain/time/local-day';
import { t } from '@/i18n';

import { formatIsoDate } from '../format-iso-date';

const YEAR_COUNTS = [1, 2, 5];
const DATE_NAMES = ['startDate', 'endDate'] as const;

interface PeriodFieldsProps {
  period: SearchPeriod;
  /** The dates that `period` resolves to. */
  dates: DateRange;
  onChange: (period: SearchPeriod) => void;
}

export const PeriodFields = ({ period, dates, onChange }: PeriodFieldsProps): ReactElement => {
  const [editedName, setEditedName] = useState<keyof DateRange | null>(null);
  const error = findDateRangeError(dates);
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <AppText variant="label" className="grow">
          {t('find.form.dates')}
        </AppText>
        {YEAR_COUNTS.map((yearCount) => (
          <Chip
            key={yearCount}
            label={t('find.query.years', { count: yearCount })}
            isSelected={'yearCount' in period && period.yearCount === yearCount}
            onPress={() => onChange({ yearCount })}
          />
        ))}
      </View>
      <ListCard>
        {DATE_NAMES.map((name) => (
          <ListRow
            key={name}
            hasChevron
            title={t(`find.form.${name}`)}
            value={formatIsoDate(dates[name])}
            onPress={() => setEditedName(name)}
          />
        ))}
      </ListCard>
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {t(`find.form.dateError.${error}`)}
        </AppText>
      )}
      {editedName && (
        <WallClockPicker
          title={t(`find.form.${editedName}`)}
          mode="date"
          wallClockMs={Date.parse(dates[editedName])}
          onChange={(wallClockMs) => onChange({ ...dates, [editedName]: toIsoDate(wallClockMs) })}
          onClose={() => setEditedName(null)}
        />
      )}
    </View>
  );
};
