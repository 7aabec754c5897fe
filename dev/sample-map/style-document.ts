import type { StyleSpecification } from 'mapbox-gl';

import { fromMercator } from '@/domain/geodesy/web-mercator';
import type { BoundingBox } from '@/domain/types';
import type { BaseStyleId } from '@/services/map.service';

import { LANGTANG_TILES, type TileBlock } from './sample-data';
import { createGroundLayers, createLabelLayers, createRoadLayers } from './style-layers';
import { SAMPLE_THEMES } from './themes';
import { MAX_VECTOR_ZOOM } from './vector-tiles';

const ATTRIBUTION = 'Sample map © OpenStreetMap, Mapbox, GeoNames';

const getBounds = ({ z, x, y, columnCount, rowCount }: TileBlock): BoundingBox => {
  const northWest = fromMercator({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = fromMercator({ x: (x + columnCount) / 2 ** z, y: (y + rowCount) / 2 ** z });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
};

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
        bounds: getBounds(LANGTANG_TILES),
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
      ...(theme.label ? createLabelLayers(theme.label) : []),
    ],
  };
};
