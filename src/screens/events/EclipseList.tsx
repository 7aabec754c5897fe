import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { openEclipse } from '@/actions/event-navigation';
import { Chip } from '@/components/controls/Chip';
import { ListRow } from '@/components/controls/ListRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { EclipseBell } from '@/components/reminders/EclipseBell';
import { listEclipses } from '@/domain/eclipse/catalog';
import { computeLocalEclipse, type LocalEclipse } from '@/domain/eclipse/local-circumstances';
import { describeEclipseRegion } from '@/helpers/describe-eclipse';
import { formatCountdown } from '@/helpers/format-countdown';
import { useCurrentMinuteMs } from '@/hooks/use-current-minute';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { EventIcon } from './EventIcon';
import { type ListSection, SectionedList } from './SectionedList';
import { VisibilityBadge } from './VisibilityBadge';

interface EclipseRowProps {
  localEclipse: LocalEclipse;
}

const EclipseRow = ({ localEclipse }: EclipseRowProps): ReactElement => {
  const { eclipse, timeMs } = localEclipse;
  const { formatDate } = useFormatter();
  const countdown = formatCountdown(timeMs, useCurrentMinuteMs());
  return (
    <ListRow
      leading={<EventIcon event={{ kind: 'eclipse', timeMs }} />}
      title={t(`eclipse.title.${eclipse.type}`)}
      detail={`${formatDate(timeMs)} · ${countdown}\n${describeEclipseRegion(eclipse)}`}
      badge={<VisibilityBadge localEclipse={localEclipse} />}
      accessory={<EclipseBell localEclipse={localEclipse} />}
      onPress={() => openEclipse(eclipse.id)}
    />
  );
};

/** Groups the coming eclipses by year, followed by the past ones. */
const groupEclipses = (eclipses: LocalEclipse[], nowMs: number): ListSection<LocalEclipse>[] => {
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
    <SectionedList
      sections={sections}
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
      renderRow={(row) => <EclipseRow localEclipse={row} />}
      ListEmptyComponent={
        <EmptyState title={t('eclipse.noneVisible.title')} message={t('eclipse.noneVisible.message')} />
      }
    />
  );
};
