import type { ComponentType } from 'react';

import type { MapPanelId } from '@/stores/map-view.store';

import { LineOfSightPanel } from '../line-of-sight/LineOfSightPanel';
import { WhereToStandPanel } from '../where-to-stand/WhereToStandPanel';

/** The panels that replace the timeline in portrait, and Details in the wide layout. */
export const MAP_PANELS: Record<MapPanelId, ComponentType> = {
  lineOfSight: LineOfSightPanel,
  whereToStand: WhereToStandPanel,
};
