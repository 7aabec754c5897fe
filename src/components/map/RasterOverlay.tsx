import { ImageSource, RasterLayer } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { getImageCorners, RASTER_CEILING_LAYER_ID, type RasterOverlayProps } from './map-props';

export const RasterOverlay = ({ id, uri, bounds, opacity }: RasterOverlayProps): ReactElement => (
  <ImageSource id={id} url={uri} coordinates={getImageCorners(bounds)}>
    <RasterLayer
      id={id}
      belowLayerID={RASTER_CEILING_LAYER_ID}
      style={{ rasterOpacity: opacity, rasterFadeDuration: 0 }}
    />
  </ImageSource>
);
