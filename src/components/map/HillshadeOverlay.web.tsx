import { useEffect } from 'react';

import { HILLSHADE, type HillshadeOverlayProps, RASTER_CEILING_LAYER_ID } from './map-props';
import { useWebMap } from './web-map-context';

export const HillshadeOverlay = ({ url }: HillshadeOverlayProps): null => {
  const { map, style } = useWebMap();
  useEffect(() => {
    if (!style.isActive) return undefined;
    const { id, exaggeration, shadowColor, highlightColor } = HILLSHADE;
    const paint = {
      'hillshade-exaggeration': exaggeration,
      'hillshade-shadow-color': shadowColor,
      'hillshade-highlight-color': highlightColor,
    };
    map.addSource(id, { type: 'raster-dem', url });
    map.addLayer({ id, type: 'hillshade', source: id, paint }, RASTER_CEILING_LAYER_ID);
    return () => {
      if (style.isActive) map.removeLayer(id).removeSource(id);
    };
  }, [map, style, url]);
  return null;
};
