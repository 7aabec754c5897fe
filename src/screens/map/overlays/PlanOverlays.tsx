import type { ReactElement } from 'react';

import { useSettingsStore } from '@/stores/settings.store';

import { EventLabels } from '../labels/EventLabels';
import { SkyDome } from '../night/SkyDome';
import { CompassRing } from './CompassRing';
import { EventLines } from './EventLines';
import { MovingLines } from './MovingLines';

/** The light of the selected day and time, drawn around the pin. At night the sky dome replaces it. */
export const PlanOverlays = (): ReactElement =>
  useSettingsStore((state) => state.isNightMode) ? (
    <>
      <MovingLines id="night-lines" bodies={['galacticCenter']} lineStyle="solid" />
      <SkyDome />
    </>
  ) : (
    <>
      <EventLines />
      <MovingLines id="day-lines" bodies={['sun', 'moon']} lineStyle="dashed" />
      <CompassRing bodies={['sun', 'moon']} />
      <EventLabels />
    </>
  );
