import type { StyleSpecification } from 'mapbox-gl';

import type { BaseStyleId } from '@/services/map.service';

import { getBlockBounds, LANGTANG_TILES } from './sample-data';
import { createEdgeFadeLayer, createGroundLayers, createLabelLayers, createRoadLayers } from './style-layers';
import { SAMPLE_THEMES } from './themes';
import { MAX_VECTOR_ZOOM } from './vector-tiles';

const ATTRIBUTION = '© OpenStreetMap, Mapbox';

export const createStyleDocument = (styleId: BaseStyleId, baseUrl: string): StyleSpecification => {
  const theme = SAMPLE_THEMES[styleId];
  return {
    version: 8,
    glyphs: `${baseUrl}/glyphs/{fontstack}/{range}`,
    sources: {
      world: {
        type: 'raster',
        tiles: [`${baseUrl}/world/${styleId}/{z}/{x}/{y}`],
        tileSize: 256,
        maxzoom: 3,
      },
      relief: {
        type: 'raster',
        tiles: [`${baseUrl}/relief/${styleId}/{z}/{x}/{y}`],
        tileSize: 256,
        minzoom: 8,
        maxzoom: 16,
        bounds: getBlockBounds(LANGTANG_TILES),
      },
      vector: {
        type: 'vector',
        tiles: [`${baseUrl}/vector/{z}/{x}/{y}`],
        maxzoom: MAX_VECTOR_ZOOM,
        attribution: ATTRIBUTION,
      },
    },
    layers: [
      ...createGroundLayers(theme),
      ...(theme.road ? createRoadLayers(theme.road) : []),
      createEdgeFadeLayer(theme),
      ...(theme.label ? createLabelLayers(theme.label) : []),
    ],
  };
};
