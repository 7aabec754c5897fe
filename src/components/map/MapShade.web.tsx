import { useEffect } from 'react';

import { type MapShadeProps, RASTER_CEILING_LAYER_ID, SHADE_LAYER_ID } from './map-props';
import { useWebMap } from './web-map-context';

export const MapShade = ({ color, opacity }: MapShadeProps): null => {
  const { map, style } = useWebMap();
  useEffect(() => {
    if (!style.isActive) return undefined;
    const paint = { 'background-opacity': 0 };
    map.addLayer({ id: SHADE_LAYER_ID, type: 'background', paint }, RASTER_CEILING_LAYER_ID);
    return () => {
      if (style.isActive) map.removeLayer(SHADE_LAYER_ID);
    };
  }, [map, style]);

  useEffect(() => {
    if (!style.isActive) return;
    map.setPaintProperty(SHADE_LAYER_ID, 'background-color', color);
    map.setPaintProperty(SHADE_LAYER_ID, 'background-opacity', opacity);
  }, [map, style, color, opacity]);
  return null;
};
