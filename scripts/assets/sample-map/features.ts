import type { Feature } from 'geojson';

import type { SourceTile } from './source-tiles';

const LAYER_NAMES = [
  'landuse',
  'water',
  'waterway',
  'building',
  'road',
  'road_label',
  'place_label',
  'mountain_peak_label',
];
const PARK_CLASSES = ['park', 'grass', 'pitch', 'wood'];
const LATIN_TEXT = /^[\u0020-\u01ff]+$/;

/** Keeps the layers and properties that the sample styles draw. Parks are kept only with `includesParks`. */
export const extractFeatures = (tiles: SourceTile[], includesParks: boolean): Feature[] =>
  tiles.flatMap((tile) =>
    LAYER_NAMES.flatMap((layer) =>
      tile
        .listFeatures(layer)
        .filter(
          ({ properties }) =>
            layer !== 'landuse' || (includesParks && PARK_CLASSES.includes(String(properties.class))),
        )
        .map((feature): Feature => {
          const { name_en: name, class: featureClass, elevation_m: elevationM } = feature.properties;
          return {
            type: 'Feature',
            geometry: feature.toGeoJSON(tile.x, tile.y, tile.z).geometry,
            properties: {
              layer,
              class: featureClass,
              elevationM,
              name: name && LATIN_TEXT.test(String(name)) ? name : undefined,
            },
          };
        }),
    ),
  );
