import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { SegmentedScreen } from '@/components/layout/SegmentedScreen';
import { EclipseBell } from '@/components/reminders/EclipseBell';
import { type Eclipse, findEclipse } from '@/domain/eclipse/catalog';
import { computeLocalEclipse } from '@/domain/eclipse/local-circumstances';
import { formatUtcOffset } from '@/helpers/format-time';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinName } from '@/hooks/use-pin-name';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { GreatestEclipseButton } from './GreatestEclipseButton';
import { PathView } from './PathView';
import { SimulatorView } from './SimulatorView';

const VIEWS = ['map', 'simulator'] as const;

interface EclipseDetailsProps {
  eclipse: Eclipse;
}

const EclipseDetails = ({ eclipse }: EclipseDetailsProps): ReactElement => {
  const [view, setView] = useState<(typeof VIEWS)[number]>('map');
  const pin = usePinStore((state) => state.primary);
  const localEclipse = useMemo(() => computeLocalEclipse(eclipse, pin), [eclipse, pin]);
  const { circumstances, timeMs } = localEclipse;
  const { formatDate } = useFormatter();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  // The name is last, because only it may be truncated.
  const subtitle = [formatDate(timeMs, false), formatUtcOffset(timeMs, timeZoneId), usePinName()].join(' · ');

  return (
    <SegmentedScreen
      isFullWidth
      kind="pushed"
      title={t(`eclipse.title.${eclipse.type}`)}
      subtitle={subtitle}
      headerAccessory={<EclipseBell localEclipse={localEclipse} />}
      control={
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`eclipse.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      {view === 'map' && <PathView localEclipse={localEclipse} />}
      {view === 'simulator' && circumstances && (
        <SimulatorView key={timeMs} eclipse={eclipse} circumstances={circumstances} />
      )}
      {view === 'simulator' && !circumstances && (
        <ScreenScrollView>
          <EmptyState title={t('eclipse.local.notVisible')} message={t('eclipse.notVisible.message')}>
            <GreatestEclipseButton eclipse={eclipse} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </SegmentedScreen>
  );
};

export const EclipseScreen = (): ReactElement => {
  const eclipse = findEclipse(useLocalSearchParams<{ id: string }>().id);
  if (eclipse) return <EclipseDetails key={eclipse.id} eclipse={eclipse} />;
  return (
    <Screen kind="pushed" title={t('events.kind.eclipse')}>
      <ScreenScrollView>
        <EmptyState title={t('eclipse.missing.title')} message={t('eclipse.missing.message')}>
          <ActionButton label={t('eclipse.missing.action')} onPress={() => router.dismissTo('/events')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};
