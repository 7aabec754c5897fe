import type { FeatureCollection } from 'geojson';

import type { OverlayLayer } from '@/components/map/map-props';
import { toLonLat } from '@/domain/geodesy/coordinates';
import type { LocationCluster } from '@/domain/locations/cluster-locations';
import type { Palette } from '@/theme/palette';

export const MARKERS_OVERLAY_ID = 'saved-locations';

/** Each label is a native view, and the map takes about 100 of those in all. */
const MAX_LABEL_COUNT = 64;

export const createMarkerFeatures = (clusters: LocationCluster[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features: clusters.map(({ members }) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLonLat(members[0]) },
    properties: { locationId: members[0].id, count: members.length },
  })),
});

export const createMarkerLayers = (palette: Palette): OverlayLayer[] => [
  {
    id: `${MARKERS_OVERLAY_ID}-circles`,
    type: 'circle',
    paint: {
      'circle-radius': ['step', ['get', 'count'], 7, 2, 14, 100, 17, 1000, 21],
      'circle-color': ['step', ['get', 'count'], palette.accent, 2, palette.accentFill],
      'circle-stroke-color': ['step', ['get', 'count'], palette.screen, 2, palette.accent],
      'circle-stroke-width': 2,
    },
  },
];

/** Returns the clusters that may get a count or a name, nearest the center first. */
export const selectNearestClusters = (clusters: LocationCluster[]): LocationCluster[] =>
  [...clusters]
    .sort((first, second) => Math.hypot(first.xPx, first.yPx) - Math.hypot(second.xPx, second.yPx))
    .slice(0, MAX_LABEL_COUNT);
