import { type ReactElement, useState } from 'react';

import { openMapAtTime } from '@/actions/event-navigation';
import { ActionButton } from '@/components/controls/ActionButton';
import { createSite } from '@/domain/astronomy/site';
import { computeEclipseView, computeSunRadiusDeg } from '@/domain/eclipse/besselian';
import type { Eclipse } from '@/domain/eclipse/catalog';
import type { LocalCircumstances } from '@/domain/eclipse/circumstances';
import { clamp } from '@/domain/math/numbers';
import { MINUTE_MS } from '@/domain/time/durations';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { ContactList } from './ContactList';
import { EclipseSky } from './EclipseSky';
import { EclipseStats } from './EclipseStats';
import { SafetyNotice } from './SafetyNotice';
import { SimulatorControls } from './SimulatorControls';
import { SplitLayout } from './SplitLayout';

/** At middle latitudes the whole disc is above the horizon this long after sunrise or before sunset. */
const HORIZON_MARGIN_MS = 5 * MINUTE_MS;

/** Returns the visible maximum, moved off the horizon when the ground would hide a partial eclipse. */
const getInitialTimeMs = ({ c1, c4, maximum, visibleMaximum, visibleType }: LocalCircumstances): number => {
  if (visibleType !== 'partial') return visibleMaximum.timeMs;
  const offsetMs = Math.sign(visibleMaximum.timeMs - maximum.timeMs) * HORIZON_MARGIN_MS;
  return clamp(visibleMaximum.timeMs + offsetMs, c1.timeMs, c4.timeMs);
};

interface SimulatorViewProps {
  eclipse: Eclipse;
  circumstances: LocalCircumstances;
}

export const SimulatorView = ({ eclipse: { model }, circumstances }: SimulatorViewProps): ReactElement => {
  const [timeMs, setTimeMs] = useState(() => getInitialTimeMs(circumstances));
  const view = computeEclipseView(model, createSite(usePinStore((state) => state.primary)), timeMs);
  return (
    <SplitLayout
      visual={
        <>
          <EclipseSky view={view} sunRadiusDeg={computeSunRadiusDeg(model)} />
          <SimulatorControls circumstances={circumstances} timeMs={timeMs} onChange={setTimeMs} />
        </>
      }
    >
      <EclipseStats circumstances={circumstances} view={view} />
      <ContactList circumstances={circumstances} onSelect={setTimeMs} />
      <SafetyNotice circumstances={circumstances} />
      <ActionButton
        variant="secondary"
        icon="map-outline"
        label={t('eclipse.simulator.showOnMap')}
        onPress={() => openMapAtTime(timeMs)}
      />
    </SplitLayout>
  );
};
