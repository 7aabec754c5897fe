import type { ReactElement } from 'react';

import { useSettingsStore } from '@/stores/settings.store';

import { EventLabels } from '../labels/EventLabels';
import { SkyDome } from '../night/SkyDome';
import { useMapBodies } from '../use-map-bodies';
import { BodyLine } from './BodyLine';
import { CompassRing } from './CompassRing';
import { EventLines } from './EventLines';
import { ShadowLine } from './ShadowLine';

/** The light of the selected day and time, drawn around the pin. At night the sky dome replaces it. */
export const PlanOverlays = (): ReactElement => {
  const bodies = useMapBodies();
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  if (isNightMode) {
    return (
      <>
        <BodyLine body="galacticCenter" lineStyle="solid" />
        <SkyDome />
      </>
    );
  }
  return (
    <>
      <ShadowLine />
      <EventLines />
      {bodies.map((body) => (
        <BodyLine key={body} body={body} />
      ))}
      <CompassRing bodies={bodies} />
      <EventLabels />
    </>
  );
};
