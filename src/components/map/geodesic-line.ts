import type { Feature, FeatureCollection, GeoJsonProperties, LineString } from 'geojson';

import { toLonLat } from '@/domain/geodesy/coordinates';
import { sampleGeodesic } from '@/domain/geodesy/geodesic';
import type { Coordinates } from '@/domain/types';

const FIRST_STEP_M = 400;
const STEP_GROWTH = 1.4;

/** Returns vertex distances that grow geometrically, so the line is as true at street level as at world level. */
const getVertexDistancesM = (lengthM: number): number[] => {
  const distancesM = [0];
  for (let distanceM = FIRST_STEP_M; distanceM < lengthM; distanceM *= STEP_GROWTH)
    distancesM.push(distanceM);
  return [...distancesM, lengthM];
};

export const createGeodesicLine = (
  start: Coordinates,
  bearingDeg: number,
  lengthM: number,
  properties: GeoJsonProperties = {},
): Feature<LineString> => ({
  type: 'Feature',
  properties,
  geometry: {
    type: 'LineString',
    coordinates: sampleGeodesic(start, bearingDeg, getVertexDistancesM(lengthM)).map(toLonLat),
  },
});

export const createFeatureCollection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
