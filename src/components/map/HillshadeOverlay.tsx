import { HillshadeLayer, RasterDemSource } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { HILLSHADE, type HillshadeOverlayProps, RASTER_CEILING_LAYER_ID } from './map-props';

export const HillshadeOverlay = ({ url }: HillshadeOverlayProps): ReactElement => (
  <RasterDemSource id={HILLSHADE.id} url={url}>
    <HillshadeLayer
      id={HILLSHADE.id}
      belowLayerID={RASTER_CEILING_LAYER_ID}
      style={{
        hillshadeExaggeration: HILLSHADE.exaggeration,
        hillshadeShadowColor: HILLSHADE.shadowColor,
        hillshadeHighlightColor: HILLSHADE.highlightColor,
      }}
    />
  </RasterDemSource>
);
