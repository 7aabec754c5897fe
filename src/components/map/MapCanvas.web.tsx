import './web-map.css';

import type { EasingOptions, LngLat, Map as WebMap } from 'mapbox-gl';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import { toLonLat } from '@/domain/geodesy/coordinates';
import type { MapCamera } from '@/domain/geodesy/map-camera';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { Coordinates } from '@/domain/types';
import { useServices } from '@/hooks/use-services';
import { loadOutlineRenderer } from '@/services/outline-renderer';
import type { WebRenderer } from '@/services/web-renderer';

import { getInitialCamera, useCameraRequests } from './camera-context';
import { type MapCanvasProps, MAX_PITCH_DEG, RASTER_CEILING_LAYER_ID } from './map-props';
import { listenForLongPress } from './web-long-press';
import { WebMapContext, type WebMapHandle } from './web-map-context';

const toCoordinates = ({ lat, lng }: LngLat): Coordinates => ({ lat, lon: normalizeSignedDeg(lng) });

/** The renderer treats an undefined option as a value, so absent fields are left out. */
const toCameraOptions = ({ center, zoom, bearingDeg, pitchDeg }: Partial<MapCamera>): EasingOptions =>
  Object.fromEntries(
    Object.entries({ center: center && toLonLat(center), zoom, bearing: bearingDeg, pitch: pitchDeg }).filter(
      ([, value]) => value !== undefined,
    ),
  );

const readCamera = (map: WebMap): MapCamera => ({
  center: toCoordinates(map.getCenter()),
  zoom: map.getZoom(),
  bearingDeg: map.getBearing(),
  pitchDeg: map.getPitch(),
});

/** The web map view. Screens use BaseMap, which chooses its style. */
export const MapCanvas = ({
  mapStyle,
  isOutline,
  cameraStore,
  insets,
  children,
  ...handlers
}: MapCanvasProps): ReactElement => {
  const { loadWebRenderer } = useServices().map;
  const loadRenderer = (!isOutline && loadWebRenderer) || loadOutlineRenderer;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const [handle, setHandle] = useState<WebMapHandle | null>(null);
  const styleRef = useRef({ isActive: false });
  const getHandlers = useEffectEvent(() => handlers);

  const createMap = useEffectEvent((renderer: WebRenderer, container: HTMLElement): WebMap => {
    const newMap = new renderer.Map({
      container,
      style: { version: 8, sources: {}, layers: [] },
      maxPitch: MAX_PITCH_DEG,
      attributionControl: false,
      logoPosition: 'bottom-left',
      performanceMetricsCollection: false,
    });
    // The default control adds the renderer's own name, which does not fit beside a phone's buttons.
    newMap.addControl(new renderer.AttributionControl({}));
    newMap.on('move', () => cameraStore.setState({ camera: readCamera(newMap) }));
    newMap.jumpTo({ ...toCameraOptions(getInitialCamera(cameraStore)), padding: insets });
    newMap.on('click', ({ lngLat }) => getHandlers().onPress?.(toCoordinates(lngLat)));
    newMap.on(
      'dataloading',
      (event) =>
        !('source' in event && event.source?.type === 'geojson') && getHandlers().onLoadingChange?.(true),
    );
    // The map is not idle while a gesture is active, which a right-button drag can stay until the next move.
    newMap.on('sourcedata', () => newMap.areTilesLoaded() && getHandlers().onLoadingChange?.(false));
    newMap.on('idle', () => getHandlers().onLoadingChange?.(false));
    newMap.on('error', () => getHandlers().onLoadError?.());
    newMap.on('style.load', () => {
      newMap.addLayer({ id: RASTER_CEILING_LAYER_ID, type: 'background', layout: { visibility: 'none' } });
      styleRef.current = { isActive: true };
      setHandle({ map: newMap, renderer, style: styleRef.current });
      getHandlers().onStyleLoad?.();
    });
    listenForLongPress(newMap, (position) => getHandlers().onLongPress?.(toCoordinates(position)));
    return newMap;
  });

  useEffect(() => {
    const container = containerRef.current!;
    let isDisposed = false;
    let createdMap: WebMap | undefined;
    const resizeObserver = new ResizeObserver(() => container.clientWidth > 0 && createdMap?.resize());
    resizeObserver.observe(container);
    loadRenderer()
      .then((renderer) => !isDisposed && setMap((createdMap = createMap(renderer, container))))
      .catch(() => getHandlers().onLoadError?.());
    return () => {
      isDisposed = true;
      resizeObserver.disconnect();
      styleRef.current.isActive = false;
      createdMap?.remove();
      setMap(null);
      setHandle(null);
    };
  }, [loadRenderer]);

  useEffect(() => {
    styleRef.current.isActive = false;
    // `map` is still the removed one in the render that changes the renderer.
    if (!map?.getCanvas().isConnected) return;
    map.setStyle(mapStyle, {
      diff: false,
      localFontFamily: undefined,
      localIdeographFontFamily: 'sans-serif',
    });
  }, [map, mapStyle]);

  useCameraRequests(cameraStore, map !== null, insets, ({ camera, durationMs }) =>
    map?.easeTo({ ...toCameraOptions(camera), padding: insets, duration: durationMs }),
  );

  const insetVariables = {
    '--map-inset-bottom': `${insets.bottom}px`,
    '--map-inset-left': `${insets.left}px`,
  } as CSSProperties;
  return (
    <div className="web-map" style={insetVariables}>
      <div ref={containerRef} style={{ width: '100%', height: '100%' }} />
      {handle && <WebMapContext value={handle}>{children}</WebMapContext>}
    </div>
  );
};
