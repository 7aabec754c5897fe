import type { GeoJSONSource, MapMouseEvent } from 'mapbox-gl';
import { useEffect, useEffectEvent } from 'react';

import type { VectorOverlayProps } from './map-props';
import { useWebMap } from './web-map-context';

const HIT_RADIUS_PX = 16;

export const VectorOverlay = ({ id, data, layers, onPressFeature }: VectorOverlayProps): null => {
  const { map, style } = useWebMap();
  const getData = useEffectEvent(() => data);

  const handleClick = useEffectEvent(({ point: { x, y } }: MapMouseEvent) => {
    if (!onPressFeature || !style.isActive) return;
    const [feature] = map.queryRenderedFeatures(
      [
        [x - HIT_RADIUS_PX, y - HIT_RADIUS_PX],
        [x + HIT_RADIUS_PX, y + HIT_RADIUS_PX],
      ],
      { layers: layers.map((layer) => layer.id) },
    );
    if (feature) onPressFeature(feature);
  });

  useEffect(() => {
    if (!style.isActive) return undefined;
    const listener = (event: MapMouseEvent): void => handleClick(event);
    map.addSource(id, { type: 'geojson', data: getData() });
    layers.forEach((layer) => map.addLayer({ ...layer, source: id }));
    map.on('click', listener);
    return () => {
      map.off('click', listener);
      if (!style.isActive) return;
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  }, [map, style, id, layers]);

  useEffect(() => {
    if (style.isActive) map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, style, id, data]);

  return null;
};
