import { encode } from '@mapbox/polyline';
import { bboxClip } from '@turf/bbox-clip';

import { FORECAST_REGION_BOUNDS, type ForecastRegionId } from '@/domain/forecast/regions';
import type { PlanarPoint } from '@/domain/math/polygon';

import { writeAsset } from './asset-files';
import { type CountryPolygon, readCountryPolygons } from './countries';

const PRECISION = 2;

const EUROPEAN_COUNTRIES =
  `Åland, Albania, Andorra, Austria, Belarus, Belgium, Bosnia and Herz., Bulgaria, Croatia, Cyprus, Czechia, Denmark,
  Estonia, Faeroe Is., Finland, France, Germany, Greece, Guernsey, Hungary, Iceland, Ireland, Isle of Man, Italy,
  Jersey, Kosovo, Latvia, Liechtenstein, Lithuania, Luxembourg, Macedonia, Malta, Moldova, Monaco, Montenegro,
  N. Cyprus, Netherlands, Norway, Poland, Portugal, Romania, Russia, San Marino, Serbia, Slovakia, Slovenia, Spain,
  Sweden, Switzerland, Ukraine, United Kingdom, Vatican`.split(/,\s+/);

const isWithin = ({ rings }: CountryPolygon, isAllowed: (point: PlanarPoint) => boolean): boolean =>
  rings[0]!.every(isAllowed);

const COVERAGE_TESTS: Record<ForecastRegionId, (polygon: CountryPolygon) => boolean> = {
  northAmerica: (polygon) =>
    polygon.countryName === 'Canada' ||
    (polygon.countryName === 'United States of America' && isWithin(polygon, ([, lat]) => lat < 50)),
  europe: (polygon) =>
    EUROPEAN_COUNTRIES.includes(polygon.countryName) ||
    (polygon.countryName === 'Turkey' && isWithin(polygon, ([lon]) => lon < 30)),
};

const polygons = readCountryPolygons();
const unknownNames = EUROPEAN_COUNTRIES.filter(
  (name) => !polygons.some(({ countryName }) => countryName === name),
);
if (unknownNames.length > 0) throw new Error(`The source has no country named ${unknownNames.join(', ')}.`);

const encodeLand = (regionId: ForecastRegionId, isCovered: boolean): string[] =>
  polygons
    .filter((polygon) => COVERAGE_TESTS[regionId](polygon) === isCovered)
    .flatMap(
      ({ rings }) =>
        bboxClip({ type: 'Polygon', coordinates: rings }, FORECAST_REGION_BOUNDS[regionId]).geometry
          .coordinates as PlanarPoint[][],
    )
    .map((ring) => encode(ring, PRECISION));

const encodeRegion = (regionId: ForecastRegionId): object => ({
  covered: encodeLand(regionId, true),
  uncovered: encodeLand(regionId, false),
});

writeAsset(
  'assets/data/forecast-coverage.json',
  JSON.stringify({
    precision: PRECISION,
    northAmerica: encodeRegion('northAmerica'),
    europe: encodeRegion('europe'),
  }),
);
