import type { ReactElement } from 'react';

import { useMapBodies } from '../use-map-bodies';
import { BodyLine } from './BodyLine';
import { CompassRing } from './CompassRing';
import { EventLabels } from './EventLabels';
import { EventLines } from './EventLines';
import { ShadowLine } from './ShadowLine';

/** The light of the selected day and time, drawn around the pin. */
export const PlanOverlays = (): ReactElement => {
  const bodies = useMapBodies();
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
