import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { toLonLat } from '@/domain/geodesy/coordinates';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { ObserverTrack, TrackPoint } from '@/domain/shot/observer-track';
import { usePalette } from '@/hooks/use-palette';
import { useObserverTrackStore } from '@/stores/observer-track.store';

import { TrackLabels } from './TrackLabels';

const createLayers = (color: string, casingColor: string): OverlayLayer[] => [
  {
    id: 'track-casing',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': casingColor, 'line-width': 6, 'line-opacity': 0.7 },
  },
  {
    id: 'track-line',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': 3 },
  },
  {
    id: 'track-points',
    type: 'circle',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-color': color,
      'circle-radius': 3.2,
    },
  },
];

/** Longitudes continue past ±180°, so the line never wraps around. */
const toLineFeature = (points: TrackPoint[]): Feature => {
  const originLon = points[0]!.lon;
  const coordinates = points.map(({ lat, lon }) => [originLon + normalizeSignedDeg(lon - originLon), lat]);
  return { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } };
};

const toPointFeature = (point: TrackPoint): Feature => ({
  type: 'Feature',
  properties: {},
  geometry: { type: 'Point', coordinates: toLonLat(point) },
});

const createTrackFeatures = (observerTrack: ObserverTrack): Feature[] => [
  ...observerTrack.filter((points) => points.length > 1).map(toLineFeature),
  ...observerTrack.flat().map(toPointFeature),
];

/** The line from which the sun or the moon sits on the subject's top, marked with times. */
export const ObserverTrackOverlay = (): ReactElement | null => {
  const palette = usePalette();
  const body = useObserverTrackStore((state) => state.body);
  const observerTrack = useObserverTrackStore((state) => state.observerTrack);
  const layers = useMemo(() => createLayers(palette[body], palette.input), [palette, body]);
  if (!observerTrack) return null;
  return (
    <>
      <VectorOverlay
        id="observer-track"
        data={createFeatureCollection(createTrackFeatures(observerTrack))}
        layers={layers}
      />
      <TrackLabels points={observerTrack.flat()} />
    </>
  );
};
