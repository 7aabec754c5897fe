import { encode } from '@mapbox/polyline';

import { writeAsset } from './asset-files';
import { readCountryPolygons } from './countries';

const PRECISION = 2;

const polygons = readCountryPolygons().map(({ rings }) => rings.map((ring) => encode(ring, PRECISION)));
writeAsset('assets/data/world-outline.json', JSON.stringify({ precision: PRECISION, polygons }));
