// Writes the Besselian elements and the paths of every solar eclipse in the range below.
import { encode } from '@mapbox/polyline';

import { type BesselianElements, createShadowModel } from '@/domain/eclipse/besselian';
import type { EclipseRecord, EclipseType } from '@/domain/eclipse/catalog';
import type { EncodedEclipsePath } from '@/domain/eclipse/eclipse-path';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { PlanarPoint } from '@/domain/math/polygon';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import type { Coordinates } from '@/domain/types';

import { requireSourceModule, writeAsset } from './asset-files';
import { listBandCountries } from './eclipses/band-countries';
import { traceBandOutline, traceCentralLine } from './eclipses/trace-band';
import { tracePartialZones } from './eclipses/trace-partial-zones';

const FIRST_DATE = '2026-08-12';
const LAST_DATE = '2060-12-31';
const PRECISION = 3;
const UNIX_EPOCH_JULIAN_DATE = 2_440_587.5;

/** `t0Jde` is greatest eclipse, and `t0Hours` is the hour of the day that the polynomials count from. */
type SourceElements = Omit<BesselianElements, 'epochTtMs'> & { t0Jde: number; t0Hours: number };

const { Catalogue } = requireSourceModule<{
  Catalogue: {
    getAvailableEclipseDates: (firstDate: string, lastDate: string) => string[];
    getBesselianElements: (date: string) => SourceElements;
  };
}>('@astronomy-bundle/solar-eclipse/catalogue.js');

const { SolarEclipse } = requireSourceModule<{
  SolarEclipse: {
    createFromBesselianElements: (elements: SourceElements) => {
      getType: () => EclipseType;
      getLocationOfGreatestEclipse: () => Coordinates;
    };
  };
}>('@astronomy-bundle/solar-eclipse/index.js');

const encodeLine = (points: PlanarPoint[]): string => encode(points, PRECISION);

const unwrapLongitudes = (points: Coordinates[]): PlanarPoint[] => {
  let previousLon = points[0]?.lon ?? 0;
  return points.map(({ lat, lon }) => [(previousLon += normalizeSignedDeg(lon - previousLon)), lat]);
};

/** The source has single precision, so further digits are noise. */
const roundCoefficients = (values: number[]): number[] => values.map((value) => Number(value.toFixed(8)));

const createEclipse = (id: string): { record: EclipseRecord; path: EncodedEclipsePath } => {
  const source = Catalogue.getBesselianElements(id);
  const greatestTtMs = (source.t0Jde - UNIX_EPOCH_JULIAN_DATE) * DAY_MS;
  // The reference hour can lie across midnight from greatest eclipse.
  const epochOffsetMs = source.t0Hours * HOUR_MS;
  const besselianElements: BesselianElements = {
    epochTtMs: Math.round((greatestTtMs - epochOffsetMs) / DAY_MS) * DAY_MS + epochOffsetMs,
    x: roundCoefficients(source.x),
    y: roundCoefficients(source.y),
    d: roundCoefficients(source.d),
    mu: roundCoefficients(source.mu),
    l1: roundCoefficients(source.l1),
    l2: roundCoefficients(source.l2),
    tanF1: source.tanF1,
    tanF2: source.tanF2,
  };
  const model = createShadowModel(besselianElements);
  const centralLine = traceCentralLine(model);
  const bandOutline = traceBandOutline(model);
  const summary = SolarEclipse.createFromBesselianElements(source);
  const { lat, lon } = summary.getLocationOfGreatestEclipse();
  return {
    record: {
      id,
      type: summary.getType(),
      greatestTimeMs: Math.round(greatestTtMs - model.deltaTMs),
      greatestPoint: { lat: Number(lat.toFixed(PRECISION)), lon: Number(lon.toFixed(PRECISION)) },
      countryNames: listBandCountries([...centralLine, ...bandOutline]),
      besselianElements,
    },
    path: {
      centralLine: encodeLine(unwrapLongitudes(centralLine)),
      bandOutline: encodeLine(unwrapLongitudes(bandOutline)),
      partialZones: tracePartialZones(model).map((polygons) =>
        polygons.map((rings) => rings.map(encodeLine)),
      ),
    },
  };
};

const eclipses = Catalogue.getAvailableEclipseDates(FIRST_DATE, LAST_DATE).map(createEclipse);
const paths = Object.fromEntries(eclipses.map(({ record, path }) => [record.id, JSON.stringify(path)]));
writeAsset('assets/data/eclipses.json', JSON.stringify(eclipses.map(({ record }) => JSON.stringify(record))));
writeAsset('assets/data/eclipse-paths.json', JSON.stringify({ precision: PRECISION, paths }));
