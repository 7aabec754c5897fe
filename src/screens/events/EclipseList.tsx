import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { openEclipse } from '@/actions/event-navigation';
import { ListCard } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { EmptyState } from '@/components/layout/EmptyState';
import { ReminderBell } from '@/components/reminders/ReminderBell';
import { listEclipses } from '@/domain/eclipse/catalog';
import { computeLocalEclipse, type LocalEclipse } from '@/domain/eclipse/local-circumstances';
import type { ReminderEvent } from '@/domain/reminders/reminder';
import { describeEclipseRegion } from '@/helpers/describe-eclipse';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { Countdown } from './Countdown';
import { EventIcon } from './EventIcon';
import { LIST_CONTENT_STYLE, NO_SCROLL_ANCHORING } from './list-style';
import { VisibilityBadge } from './VisibilityBadge';

interface EclipseRowProps {
  localEclipse: LocalEclipse;
}

const EclipseRow = ({ localEclipse }: EclipseRowProps): ReactElement => {
  const { eclipse, timeMs } = localEclipse;
  const event: ReminderEvent = { kind: 'eclipse', timeMs };
  return (
    <ListRow
      leading={<EventIcon event={event} />}
      title={t(`eclipse.title.${eclipse.type}`)}
      detail={`${useFormatter().formatDate(timeMs)} · ${describeEclipseRegion(eclipse)}`}
      badge={<VisibilityBadge localEclipse={localEclipse} />}
      value={<Countdown timeMs={timeMs} />}
      accessory={<ReminderBell event={event} />}
      onPress={() => openEclipse(eclipse.id)}
    />
  );
};

/** Groups the coming eclipses by year, followed by the past ones. */
const groupEclipses = (
  eclipses: LocalEclipse[],
  nowMs: number,
): { title: string; rows: LocalEclipse[] }[] => {
  const pastTitle = t('eclipse.past');
  const getTitle = ({ eclipse }: LocalEclipse): string =>
    eclipse.model.range.endMs < nowMs ? pastTitle : eclipse.id.slice(0, 4);
  return [...new Set(eclipses.map(getTitle))]
    .sort((a, b) => Number(a === pastTitle) - Number(b === pastTitle))
    .map((title) => ({ title, rows: eclipses.filter((row) => getTitle(row) === title) }));
};

export const EclipseList = (): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const nowMs = useCurrentMinuteMs();
  const [showsVisibleOnly, setShowsVisibleOnly] = useState(false);
  const eclipses = useMemo(() => listEclipses().map((eclipse) => computeLocalEclipse(eclipse, pin)), [pin]);
  const sections = useMemo(
    () =>
      groupEclipses(
        eclipses.filter(({ circumstances }) => circumstances || !showsVisibleOnly),
        nowMs,
      ),
    [eclipses, showsVisibleOnly, nowMs],
  );

  return (
    <FlashList
      data={sections}
      keyExtractor={({ title }) => title}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <View className="flex-row gap-1.5">
          <Chip
            label={t('eclipse.filter.all')}
            isSelected={!showsVisibleOnly}
            onPress={() => setShowsVisibleOnly(false)}
          />
          <Chip
            label={t('eclipse.filter.visible')}
            isSelected={showsVisibleOnly}
            onPress={() => setShowsVisibleOnly(!showsVisibleOnly)}
          />
        </View>
      }
      renderItem={({ item }) => (
        <View className="pb-3">
          <Section title={item.title}>
            <ListCard>
              {item.rows.map((row, index) => (
                <EclipseRow key={index} localEclipse={row} />
              ))}
            </ListCard>
          </Section>
        </View>
      )}
      ListEmptyComponent={
        <EmptyState title={t('eclipse.noneVisible.title')} message={t('eclipse.noneVisible.message')} />
      }
    />
  );
};
