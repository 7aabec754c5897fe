import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'mapbox-gl';

import type { SampleTheme } from './themes';

const FEATURES = { source: 'vector', 'source-layer': 'features' };
const MAJOR_ROAD_CLASSES = ['primary', 'secondary', 'tertiary'];
const MINOR_ROAD_CLASSES = ['street', 'street_limited', 'link', 'pedestrian'];

const matchLayer = (layer: string): ExpressionSpecification => ['==', ['get', 'layer'], layer];

/** Interpolates between pairs of a zoom and a value. */
const interpolateByZoom = (...stops: number[]): ExpressionSpecification => [
  'interpolate',
  ['linear'],
  ['zoom'],
  ...stops,
];

const createFillLayer = (layer: string, color: string, minzoom: number): LayerSpecification => ({
  ...FEATURES,
  id: layer,
  type: 'fill',
  minzoom,
  filter: matchLayer(layer),
  paint: { 'fill-color': color },
});

export const createGroundLayers = (theme: SampleTheme): LayerSpecification[] => [
  { id: 'sea', type: 'background', paint: { 'background-color': theme.water } },
  createFillLayer('land', theme.land, 0),
  {
    id: 'world',
    type: 'raster',
    source: 'world',
    maxzoom: 8,
    paint: {
      'raster-opacity': interpolateByZoom(5.5, 1, 8, 0),
      'raster-brightness-max': theme.worldBrightness,
      'raster-saturation': theme.worldSaturation,
    },
  },
  { id: 'relief', type: 'raster', source: 'relief', paint: { 'raster-fade-duration': 0 } },
  createFillLayer('landuse', theme.park, 10),
  createFillLayer('water', theme.water, 9),
  {
    ...FEATURES,
    id: 'waterway',
    type: 'line',
    minzoom: 10,
    filter: matchLayer('waterway'),
    paint: {
      'line-color': theme.water,
      'line-opacity': 0.8,
      'line-width': interpolateByZoom(10, 0.4, 15, 1.6),
    },
  },
  createFillLayer('building', theme.building, 12),
];

export const createEdgeFadeLayer = (theme: SampleTheme): LayerSpecification => ({
  ...FEATURES,
  id: 'edge-fade',
  type: 'fill',
  minzoom: 10,
  filter: matchLayer('edge-fade'),
  paint: { 'fill-color': theme.land, 'fill-opacity': ['get', 'opacity'], 'fill-antialias': false },
});

export const createRoadLayers = (color: string): LayerSpecification[] =>
  [
    { id: 'paths', classes: ['path', 'track', 'service'], widthPx: 0.8, opacity: 0.4 },
    { id: 'minor-roads', classes: MINOR_ROAD_CLASSES, widthPx: 2.4, opacity: 0.55 },
    { id: 'major-roads', classes: MAJOR_ROAD_CLASSES, widthPx: 4.5, opacity: 0.8 },
  ].map(({ id, classes, widthPx, opacity }) => ({
    ...FEATURES,
    id,
    type: 'line',
    minzoom: 10,
    filter: ['all', matchLayer('road'), ['in', ['get', 'class'], ['literal', classes]]],
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-opacity': opacity,
      'line-width': interpolateByZoom(10, widthPx / 8, 13, widthPx / 3, 15, widthPx, 18, widthPx * 4),
    },
  }));

export const createLabelLayers = ({
  text,
  halo,
}: NonNullable<SampleTheme['label']>): LayerSpecification[] => {
  const createLabelLayer = (
    layer: string,
    minzoom: number,
    layout: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    ...FEATURES,
    id: layer,
    type: 'symbol',
    minzoom,
    filter: ['all', matchLayer(layer), ['has', 'name']],
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Noto Sans Regular'], 'text-size': 12, ...layout },
    paint: { 'text-color': text, 'text-halo-color': halo, 'text-halo-width': 1.1, 'text-halo-blur': 0.5 },
  });
  const elevationLine: ExpressionSpecification = ['concat', '\n', ['to-string', ['get', 'elevationM']], ' m'];
  return [
    createLabelLayer('road_label', 14, { 'symbol-placement': 'line', 'text-size': 10 }),
    { ...createLabelLayer('town', 9, { 'text-padding': 28 }), 'source-layer': 'towns' },
    createLabelLayer('place_label', 11, {
      'text-padding': 20,
      'text-anchor': 'top',
      'text-offset': [0, 1.2],
    }),
    createLabelLayer('mountain_peak_label', 10, {
      'text-field': ['concat', ['get', 'name'], ['case', ['has', 'elevationM'], elevationLine, '']],
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 0.5],
    }),
  ];
};
