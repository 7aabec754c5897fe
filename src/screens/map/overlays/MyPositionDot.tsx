import type { FeatureCollection } from 'geojson';
import { type ReactElement, useCallback, useMemo } from 'react';

import { watchMyPosition } from '@/actions/position';
import { createFeatureCollection } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { toLonLat } from '@/domain/geodesy/coordinates';
import { computeMetersPerPixel } from '@/domain/geodesy/map-camera';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { useVisibleEffect } from '@/hooks/use-visible-effect';
import type { PositionFix } from '@/services/position.service';
import { usePositionStore } from '@/stores/position.store';
import type { Palette } from '@/theme/palette';

const REFERENCE_ZOOM = 22;

const createLayers = (palette: Palette): OverlayLayer[] => [
  {
    id: 'my-position-accuracy',
    type: 'circle',
    paint: {
      // Doubling with each zoom level keeps the circle the same size on the ground.
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        0,
        REFERENCE_ZOOM,
        ['get', 'referenceRadiusPx'],
      ],
      'circle-pitch-alignment': 'map',
      'circle-color': palette.moonset,
      'circle-opacity': 0.2,
    },
  },
  {
    id: 'my-position',
    type: 'circle',
    paint: {
      'circle-radius': 6,
      'circle-color': palette.moonset,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': palette.primary,
    },
  },
];

const toFeatures = (fix: PositionFix): FeatureCollection =>
  createFeatureCollection([
    {
      type: 'Feature',
      properties: { referenceRadiusPx: fix.accuracyM / computeMetersPerPixel(fix.lat, REFERENCE_ZOOM) },
      geometry: { type: 'Point', coordinates: toLonLat(fix) },
    },
  ]);

/** The phone's position and its accuracy. GPS runs only while the map is visible. */
export const MyPositionDot = (): ReactElement | null => {
  const services = useServices();
  const palette = usePalette();
  const fix = usePositionStore((state) => state.fix);
  const hasFix = fix !== null;
  const layers = useMemo(() => createLayers(palette), [palette]);

  useVisibleEffect(useCallback(() => (hasFix ? watchMyPosition(services) : undefined), [hasFix, services]));

  return fix && <VectorOverlay id="my-position" data={toFeatures(fix)} layers={layers} />;
};
