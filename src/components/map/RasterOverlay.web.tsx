import type { ImageSource } from 'mapbox-gl';
import { useEffect, useEffectEvent } from 'react';

import { getImageCorners, RASTER_CEILING_LAYER_ID, type RasterOverlayProps } from './map-props';
import { useWebMap } from './web-map-context';

export const RasterOverlay = ({
  id,
  uri,
  bounds: [west, south, east, north],
  opacity,
}: RasterOverlayProps): null => {
  const { map, style } = useWebMap();
  const getImage = useEffectEvent(() => ({
    url: uri,
    coordinates: getImageCorners([west, south, east, north]),
  }));

  useEffect(() => {
    if (!style.isActive) return undefined;
    map.addSource(id, { type: 'image', ...getImage() });
    const paint = { 'raster-opacity': opacity, 'raster-fade-duration': 0 };
    map.addLayer({ id, type: 'raster', source: id, paint }, RASTER_CEILING_LAYER_ID);
    return () => {
      if (style.isActive) map.removeLayer(id).removeSource(id);
    };
  }, [map, style, id, opacity]);

  useEffect(() => {
    if (style.isActive) map.getSource<ImageSource>(id)?.updateImage(getImage());
  }, [map, style, id, uri, west, south, east, north]);

  return null;
};
