import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { getBoxCorners } from '@/domain/geodesy/bounding-box';
import { toLonLat } from '@/domain/geodesy/coordinates';
import type { OfflineRegion } from '@/domain/offline/offline-region';
import { usePalette } from '@/hooks/use-palette';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';

const toOutline = ({ bbox }: OfflineRegion): Feature => {
  const corners = getBoxCorners(bbox).map(toLonLat);
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'LineString', coordinates: [...corners, corners[0]!] },
  };
};

export const OfflineRegionOutlines = (): ReactElement => {
  const { accent } = usePalette();
  const regions = useOfflineRegionsStore((state) => state.regions).filter(
    ({ status }) => status === 'complete',
  );
  const layers = useMemo(
    (): OverlayLayer[] => [
      {
        id: 'offline-regions',
        type: 'line',
        paint: { 'line-color': accent, 'line-width': 2, 'line-dasharray': [3, 2] },
      },
    ],
    [accent],
  );
  return (
    <VectorOverlay
      id="offline-regions"
      data={createFeatureCollection(regions.map(toOutline))}
      layers={layers}
    />
  );
};
