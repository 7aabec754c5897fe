import worldOutline from '@assets/data/world-outline.json';
import { decode } from '@mapbox/polyline';
import type { StyleSpecification } from 'mapbox-gl';

import { memoizeLast } from '@/helpers/memoize-last';
import type { Palette } from '@/theme/palette';

/** Builds the bundled world map. It refers to nothing remote, so it loads with no network and no token. */
export const getOutlineStyle = memoizeLast((palette: Palette): StyleSpecification => {
  const coordinates = worldOutline.polygons.map((rings) =>
    rings.map((ring) => decode(ring, worldOutline.precision)),
  );
  return {
    version: 8,
    sources: { land: { type: 'geojson', data: { type: 'MultiPolygon', coordinates } } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': palette.bandAstronomical } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': palette.raised } },
      {
        id: 'borders',
        type: 'line',
        source: 'land',
        paint: { 'line-color': palette.outline, 'line-width': 0.7 },
      },
    ],
  };
});
