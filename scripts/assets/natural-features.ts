import { createRequire } from 'node:module';
import path from 'node:path';

import type { FeatureCollection, MultiPolygon, Point, Polygon, Position } from 'geojson';

import { normalizeAlternateNames, type Place } from '../../server/geocoder/place-table';
import { resolveSourceFile } from './asset-files';

type FeatureGeometry = Point | Polygon | MultiPolygon;
type Features = FeatureCollection<FeatureGeometry, Record<string, unknown>>;

const LAYER_NAMES = ['geography_regions_points', 'geography_regions_polys', 'lakes'];
const NAME_PROPERTY = /^name_?(alt|[a-z]{2})$/i;

const listOuterRings = (geometry: FeatureGeometry): Position[][] => {
  if (geometry.type === 'Point') return [[geometry.coordinates]];
  if (geometry.type === 'Polygon') return geometry.coordinates.slice(0, 1);
  return geometry.coordinates.map((rings) => rings[0]!);
};

/** Returns the middle of the bounding box of the ring with the most vertices. */
const findCenter = (geometry: FeatureGeometry): Pick<Place, 'lat' | 'lon'> => {
  const ring = listOuterRings(geometry).sort((first, second) => second.length - first.length)[0]!;
  const findMiddle = (axis: number): number => {
    const values = ring.map((position) => position[axis]!);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  return { lat: findMiddle(1), lon: findMiddle(0) };
};

/** Natural Earth writes the names of large features in capitals. Their English name has normal case. */
const getName = (properties: Record<string, unknown>): string | null => {
  const name = properties.name_en ?? properties.NAME_EN ?? properties.name ?? properties.NAME;
  return typeof name === 'string' ? name : null;
};

const toPlaces = ({ features }: Features): Place[] =>
  features.flatMap(({ geometry, properties }) => {
    const name = getName(properties);
    if (!name || !geometry) return [];
    const otherNames = Object.entries(properties)
      .filter(([key, value]) => NAME_PROPERTY.test(key) && typeof value === 'string')
      .map(([, value]) => String(value));
    const alternateNames = normalizeAlternateNames(name, otherNames);
    return [
      { ...findCenter(geometry), name, alternateNames, countryCode: '', regionCode: '', population: 0 },
    ];
  });

/** Reads islands, ranges, deserts, capes and lakes from Natural Earth's 1:10m physical shapefiles. */
export const readNaturalFeatures = async (shapefileDirectory: string): Promise<Place[]> => {
  const shapefile: { read: (shp: string, dbf: undefined, options: object) => Promise<Features> } =
    createRequire(__filename)(resolveSourceFile('shapefile'));
  const layers = await Promise.all(
    LAYER_NAMES.map((layerName) =>
      shapefile.read(path.join(shapefileDirectory, `ne_10m_${layerName}.shp`), undefined, {
        encoding: 'utf8',
      }),
    ),
  );
  return layers.flatMap(toPlaces);
};
