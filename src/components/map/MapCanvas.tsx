import { BackgroundLayer, Camera, type MapState, MapView } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { toLonLat } from '@/domain/geodesy/coordinates';
import type { Insets, MapCamera } from '@/domain/geodesy/map-camera';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { Coordinates } from '@/domain/types';

import { getInitialCamera, useCameraRequests } from './camera-context';
import { type MapCanvasProps, MAX_PITCH_DEG, ORNAMENT_MARGIN, RASTER_CEILING_LAYER_ID } from './map-props';

const LOGO_WIDTH = 92;

const toCoordinates = ([lon, lat]: Position): Coordinates => ({ lat: lat!, lon: normalizeSignedDeg(lon!) });

const toCameraStop = ({ center, zoom, bearingDeg, pitchDeg }: Partial<MapCamera>, insets: Insets) => ({
  centerCoordinate: center && toLonLat(center),
  zoomLevel: zoom,
  heading: bearingDeg,
  pitch: pitchDeg,
  padding: {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  },
});

/** The native map view. Screens use BaseMap, which chooses its style. */
export const MapCanvas = ({
  mapStyle,
  cameraStore,
  insets,
  onPress,
  onLongPress,
  onStyleLoad,
  onLoadError,
  onLoadingChange,
  children,
}: MapCanvasProps): ReactElement => {
  const cameraRef = useRef<Camera>(null);
  const [isReady, setIsReady] = useState(false);
  const [safeBottom, setSafeBottom] = useState(0);
  const [initialStop] = useState(() => toCameraStop(getInitialCamera(cameraStore), insets));
  const styleProps = useMemo(
    () => (typeof mapStyle === 'string' ? { styleURL: mapStyle } : { styleJSON: JSON.stringify(mapStyle) }),
    [mapStyle],
  );

  useCameraRequests(cameraStore, isReady, insets, ({ camera, durationMs }) =>
    cameraRef.current?.setCamera({
      ...toCameraStop(camera, insets),
      animationDuration: durationMs,
      animationMode: 'easeTo',
    }),
  );

  const reportCamera = (
    { properties: { center, zoom, heading, pitch } }: MapState,
    isLoading: boolean,
  ): void => {
    cameraStore.setState({
      camera: { center: toCoordinates(center), zoom, bearingDeg: heading, pitchDeg: pitch },
    });
    onLoadingChange?.(isLoading);
  };

  // iOS measures ornaments from the map's own safe area, which `insets` already includes.
  const originBottom = Platform.OS === 'ios' ? safeBottom : 0;
  const logoPosition = {
    bottom: Math.max(0, insets.bottom - originBottom) + ORNAMENT_MARGIN,
    left: insets.left + ORNAMENT_MARGIN,
  };
  return (
    <SafeAreaListener
      style={StyleSheet.absoluteFill}
      onChange={(safeArea) => setSafeBottom(safeArea.insets.bottom)}
    >
      <MapView
        {...styleProps}
        style={StyleSheet.absoluteFill}
        // RedFilter can blend with Android's TextureView, but not with its SurfaceView.
        surfaceView={false}
        projection="mercator"
        maxPitch={MAX_PITCH_DEG}
        scaleBarEnabled={false}
        compassEnabled={false}
        logoPosition={logoPosition}
        attributionPosition={{ ...logoPosition, left: logoPosition.left + LOGO_WIDTH }}
        onPress={({ geometry }) => onPress?.(toCoordinates(geometry.coordinates))}
        onLongPress={({ geometry }) => onLongPress?.(toCoordinates(geometry.coordinates))}
        onCameraChanged={(state) => reportCamera(state, true)}
        // Android drops a camera event within 10 ms of the previous one, which can be the last of a move.
        onMapIdle={(state) => reportCamera(state, false)}
        onMapLoadingError={() => onLoadError?.()}
        onDidFinishLoadingStyle={() => {
          setIsReady(true);
          onStyleLoad?.();
        }}
      >
        <Camera ref={cameraRef} defaultSettings={initialStop} />
        <BackgroundLayer id={RASTER_CEILING_LAYER_ID} style={{ backgroundOpacity: 0 }} />
        {children}
      </MapView>
    </SafeAreaListener>
  );
};
