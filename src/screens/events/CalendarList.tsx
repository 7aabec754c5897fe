import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Section } from '@/components/controls/Section';
import { createCalendar, EVENT_GROUPS, type EventGroup, getLastCalendarYear } from '@/domain/events/calendar';
import { getLocalDate } from '@/domain/time/local-day';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { EventRow } from './EventRow';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from './list-style';
import { NextEclipseCard } from './NextEclipseCard';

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
  const months = useMemo(() => readMonths(monthCount), [readMonths, monthCount]);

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
    <FlashList
      testID="calendar"
      data={months}
      keyExtractor={({ startMs }) => String(startMs)}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={() => setMonthCount(months.length + 1)}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View className="gap-1 pt-1">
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
      renderItem={({ item }) => (
        <View className="pb-3">
          <Section title={formatMonth(item.startMs)}>
            <ListCard>
              {item.events.map((event, index) => (
                <EventRow key={index} event={event} />
              ))}
            </ListCard>
          </Section>
        </View>
      )}
      ListFooterComponent={
        months.length < monthCount ? (
          <AppText color="secondary" className="text-center">
            {t('events.end', { year: getLastCalendarYear() })}
          </AppText>
        ) : null
      }
    />
  );
};
