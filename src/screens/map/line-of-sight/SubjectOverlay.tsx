import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { setSecondaryPin } from '@/actions/secondary-pin';
import { DraggablePin } from '@/components/map/DraggablePin';
import { createFeatureCollection, createGeodesicLine } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { toLonLat } from '@/domain/geodesy/coordinates';
import { measureGeodesic } from '@/domain/geodesy/geodesic';
import { useLineOfSight } from '@/hooks/use-line-of-sight';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import type { Palette } from '@/theme/palette';

const createLayers = (palette: Palette): OverlayLayer[] => [
  {
    id: 'sight-casing',
    type: 'line',
    paint: { 'line-color': palette.input, 'line-width': 5, 'line-opacity': 0.6 },
  },
  { id: 'sight-line', type: 'line', paint: { 'line-color': palette.primary, 'line-width': 2.2 } },
  {
    id: 'sight-obstruction',
    type: 'circle',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-color': palette.danger,
      'circle-radius': 6,
      'circle-stroke-color': palette.primary,
      'circle-stroke-width': 1.5,
    },
  },
];

/** The secondary pin, the line to it, and the point that blocks the view. */
export const SubjectOverlay = (): ReactElement | null => {
  const palette = usePalette();
  const layers = useMemo(() => createLayers(palette), [palette]);
  const secondary = usePinStore((state) => state.secondary);
  const primary = usePinStore((state) => state.primary);
  const obstruction = useLineOfSight().value?.obstruction;
  if (!secondary) return null;

  const { bearingDeg, distanceM } = measureGeodesic(primary, secondary);
  const features: Feature[] = [createGeodesicLine(primary, bearingDeg, distanceM)];
  if (obstruction)
    features.push({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: toLonLat(obstruction) },
    });
  return (
    <>
      <VectorOverlay id="sight" data={createFeatureCollection(features)} layers={layers} />
      <DraggablePin
        testID="secondary-pin"
        coordinates={secondary}
        color="secondaryPin"
        label={t('terrain.sight.pin')}
        onDrag={setSecondaryPin}
      />
    </>
  );
};
