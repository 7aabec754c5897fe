import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { selectTrackPoint } from '@/actions/find';
import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { useCamera } from '@/components/map/camera-context';
import { createFeatureCollection } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { toLonLat } from '@/domain/geodesy/coordinates';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { ObserverTrack, TrackPoint } from '@/domain/shot/observer-track';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { useObserverTrackStore } from '@/stores/observer-track.store';
import { usePinStore } from '@/stores/pin.store';

import { chooseLabeledPoints } from './track-labels';

const TOP_ANCHOR = { x: 0.5, y: 0 };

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

const TrackLabels = ({ points }: { points: TrackPoint[] }): ReactElement[] => {
  const { formatTime } = useFormatter();
  const pin = usePinStore((state) => state.primary);
  const subject = usePinStore((state) => state.secondary);
  const zoom = useCamera((state) => Math.floor(state.camera.zoom * 4) / 4);
  return chooseLabeledPoints(points, pin, subject ?? pin, zoom).map((point) => (
    <AnchoredOverlay key={point.timeMs} coordinates={point} anchor={TOP_ANCHOR} interaction="press">
      <Pressable
        collapsable={false}
        role="button"
        aria-label={t('shot.stand.point', { time: formatTime(point.timeMs) })}
        onPress={() => selectTrackPoint(point)}
        className="min-h-11 pt-1.5 active:opacity-60"
      >
        <View className="rounded-full border border-raised bg-surface/95 px-2 py-0.5">
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {formatTime(point.timeMs)}
          </AppText>
        </View>
      </Pressable>
    </AnchoredOverlay>
  ));
};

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
