import type { Feature, Position } from 'geojson';

import { getBlockBounds, SAN_FRANCISCO_TILES } from './sample-data';

const STEP_COUNT = 24;
const STEP_DEG = 0.00016;
/** The source tiles draw a little beyond their own bounds. */
const OUTER_MARGIN_DEG = 0.003;

const createRing = (insetDeg: number): Position[] => {
  const [west, south, east, north] = getBlockBounds(SAN_FRANCISCO_TILES);
  const southWest = [west + insetDeg, south + insetDeg];
  return [
    southWest,
    [east - insetDeg, south + insetDeg],
    [east - insetDeg, north - insetDeg],
    [west + insetDeg, north - insetDeg],
    southWest,
  ];
};

/** Nested frames in the land's color, which fade the streets of San Francisco into their surroundings. */
export const listEdgeFadeFeatures = (): Feature[] =>
  Array.from({ length: STEP_COUNT }, (_, step) => ({
    type: 'Feature',
    properties: { layer: 'edge-fade', opacity: 1 - step / STEP_COUNT },
    geometry: {
      type: 'Polygon',
      coordinates: [
        createRing(step === 0 ? -OUTER_MARGIN_DEG : (step - 1) * STEP_DEG),
        createRing(step * STEP_DEG),
      ],
    },
  }));
