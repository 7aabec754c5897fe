import { BackgroundLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { type MapShadeProps, RASTER_CEILING_LAYER_ID, SHADE_LAYER_ID } from './map-props';

/** Darkens the base map. Overlays that mount later lie above it. */
export const MapShade = ({ color, opacity }: MapShadeProps): ReactElement => (
  <BackgroundLayer
    id={SHADE_LAYER_ID}
    belowLayerID={RASTER_CEILING_LAYER_ID}
    style={{ backgroundColor: color, backgroundOpacity: opacity }}
  />
);
