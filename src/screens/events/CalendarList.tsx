import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { createCalendar, EVENT_GROUPS, type EventGroup, getLastCalendarYear } from '@/domain/events/calendar';
import { getLocalDate } from '@/domain/time/local-day';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { EventRow } from './EventRow';
import { NextEclipseCard } from './NextEclipseCard';
import { SectionedList } from './SectionedList';

const INITIAL_MONTH_COUNT = 3;

export const CalendarList = (): ReactElement => {
  const { formatMonth } = useFormatter();
  const pin = usePinStore((state) => state.primary);
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const firstDate = useTimeStore((state) => getLocalDate(state.nowMs, timeZoneId));
  // An empty selection shows every group.
  const [selectedGroups, setSelectedGroups] = useState<EventGroup[]>([]);
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);

  const readMonths = useMemo(
    () =>
      createCalendar({
        firstDate,
        timeZoneId,
        pin,
        groups: selectedGroups.length > 0 ? selectedGroups : EVENT_GROUPS,
      }),
    [firstDate, timeZoneId, pin, selectedGroups],
  );
  const sections = useMemo(
    () =>
      readMonths(monthCount).map(({ startMs, events }) => ({ title: formatMonth(startMs), rows: events })),
    [readMonths, monthCount, formatMonth],
  );

  const selectGroups = (groups: EventGroup[]): void => {
    setSelectedGroups(groups);
    setMonthCount(INITIAL_MONTH_COUNT);
  };
  const toggleGroup = (group: EventGroup): void =>
    selectGroups(
      selectedGroups.includes(group)
        ? selectedGroups.filter((other) => other !== group)
        : [...selectedGroups, group],
    );

  return (
    <SectionedList
      testID="calendar"
      sections={sections}
      onEndReached={() => setMonthCount(sections.length + 1)}
      ListHeaderComponent={
        <View className="gap-1">
          <NextEclipseCard />
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-1.5">
            <Chip
              label={t('events.groups.all')}
              isSelected={selectedGroups.length === 0}
              onPress={() => selectGroups([])}
            />
            {EVENT_GROUPS.map((group) => (
              <Chip
                key={group}
                label={t(`events.groups.${group}`)}
                isSelected={selectedGroups.includes(group)}
                onPress={() => toggleGroup(group)}
              />
            ))}
          </ScrollView>
        </View>
      }
      renderRow={(event) => <EventRow event={event} />}
      ListFooterComponent={
        sections.length < monthCount ? (
          <AppText color="secondary" className="pt-4 text-center">
            {t('events.end', { year: getLastCalendarYear() })}
          </AppText>
        ) : null
      }
    />
  );
};
