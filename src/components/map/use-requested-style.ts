import type { StyleSpecification } from 'mapbox-gl';

import { OFFLINE_STYLE_IDS } from '@/actions/offline-downloads';
import { findDownloadedRegion } from '@/domain/offline/offline-region';
import type { MapType } from '@/domain/settings';
import { memoizeLast } from '@/helpers/memoize-last';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import type { BaseStyleId, MapStyle } from '@/services/map.service';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';
import { usePinStore } from '@/stores/pin.store';
import type { Palette } from '@/theme/palette';

import { getOutlineStyle } from './outline-style';

export type BaseMapType = MapType | 'dark';

const STYLE_IDS: Record<Exclude<BaseMapType, 'osm' | 'offline'>, BaseStyleId> = {
  standard: 'streets',
  satellite: 'satellite',
  hybrid: 'hybrid',
  terrain: 'light',
  cycleTopo: 'outdoors',
  dark: 'dark',
};

/** The outline lies under the tiles, and shows where they cannot be loaded. */
const getOpenStreetMapStyle = memoizeLast((tileUrl: string, palette: Palette): StyleSpecification => {
  const outline = getOutlineStyle(palette);
  return {
    ...outline,
    sources: { ...outline.sources, osm: { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom: 19 } },
    layers: [...outline.layers, { id: 'osm', type: 'raster', source: 'osm' }],
  };
});

/** Returns the style of a map type, or null when it has none: no token, or no downloaded region. */
export const useRequestedStyle = (mapType: BaseMapType): MapStyle | null => {
  const { map } = useServices();
  const palette = usePalette();
  const regions = useOfflineRegionsStore((state) => state.regions);
  const offlineStyleType = usePinStore(
    (state) =>
      (findDownloadedRegion(regions, state.primary) ?? regions.find(({ status }) => status === 'complete'))
        ?.styleType,
  );

  if (mapType === 'osm') return getOpenStreetMapStyle(map.openStreetMapTileUrl, palette);
  const styleId =
    mapType === 'offline' ? offlineStyleType && OFFLINE_STYLE_IDS[offlineStyleType] : STYLE_IDS[mapType];
  return (styleId && map.styleUrls?.[styleId]) ?? null;
};
