import type { Feature, FeatureCollection, Geometry } from 'geojson';

import type { OverlayLayer } from '@/components/map/map-props';
import { createBandRing, type EclipsePath } from '@/domain/eclipse/eclipse-path';
import type { Palette } from '@/theme/palette';

type PathPart = 'partialZone' | 'band' | 'bandOutline' | 'centralLine';

const createFeature = (part: PathPart, geometry: Geometry): Feature => ({
  type: 'Feature',
  properties: { part },
  geometry,
});

export const createPathFeatures = ({
  centralLine,
  bandOutline,
  partialZones,
}: EclipsePath): FeatureCollection => {
  const features = partialZones
    .filter((polygons) => polygons.length > 0)
    .map((coordinates) => createFeature('partialZone', { type: 'MultiPolygon', coordinates }));
  if (bandOutline.length > 0) {
    features.push(
      createFeature('band', { type: 'Polygon', coordinates: [createBandRing(bandOutline)] }),
      createFeature('bandOutline', { type: 'LineString', coordinates: bandOutline }),
    );
  }
  if (centralLine.length > 0)
    features.push(createFeature('centralLine', { type: 'LineString', coordinates: centralLine }));
  return { type: 'FeatureCollection', features };
};

const selectPart = (part: PathPart): Pick<OverlayLayer, 'id' | 'filter'> => ({
  id: `eclipse-${part}`,
  filter: ['==', ['get', 'part'], part],
});

/** The partial zones overlap, so the shading deepens toward the band. */
export const createPathLayers = (palette: Palette): OverlayLayer[] => [
  {
    ...selectPart('partialZone'),
    type: 'fill',
    paint: { 'fill-color': palette.sun, 'fill-opacity': 0.03, 'fill-antialias': false },
  },
  {
    ...selectPart('band'),
    type: 'fill',
    paint: { 'fill-color': palette.dotNautical, 'fill-opacity': 0.38, 'fill-antialias': false },
  },
  {
    ...selectPart('bandOutline'),
    type: 'line',
    paint: { 'line-color': palette.galacticCenter, 'line-width': 1 },
  },
  {
    ...selectPart('centralLine'),
    type: 'line',
    paint: { 'line-color': palette.primary, 'line-width': 1, 'line-dasharray': [4, 3] },
  },
];
