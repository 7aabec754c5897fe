import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useElementSize } from '@/hooks/use-element-size';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import { useSettingsStore } from '@/stores/settings.store';

import { RedFilter } from '../drawings/RedFilter';
import { CameraContext, getInitialCamera } from './camera-context';
import { HillshadeOverlay } from './HillshadeOverlay';
import type { MapCanvasProps } from './map-props';
import { MapCanvas } from './MapCanvas';
import { MapShade } from './MapShade';
import { MapStatus } from './MapStatus';
import { OpenStreetMapCredit } from './OpenStreetMapCredit';
import { getOutlineStyle } from './outline-style';
import { ScaleBar } from './ScaleBar';
import { type BaseMapType, useRequestedStyle } from './use-requested-style';
import { useStyleFallback } from './use-style-fallback';

interface BaseMapProps extends Pick<
  MapCanvasProps,
  'cameraStore' | 'insets' | 'onPress' | 'onLongPress' | 'children'
> {
  mapType: BaseMapType;
  /** False when the screen places MapStatus among its own controls. */
  showsStatus?: boolean;
  showsScaleBar?: boolean;
  /** Replaces the standard map with the dark one, and shades the other types, as the red screen does. */
  isNightMode?: boolean;
}

const DARK_MAP_SHADE_OPACITY = 0.25;
const LIGHT_MAP_SHADE_OPACITY = 0.76;

/** A map that fills its parent, and shows the bundled outline when its style is not available. Memoize `insets`. */
export const BaseMap = ({
  mapType: chosenType,
  showsStatus = true,
  showsScaleBar = true,
  isNightMode = false,
  children,
  ...canvasProps
}: BaseMapProps): ReactElement => {
  const { cameraStore, insets } = canvasProps;
  const { hillshadeUrl } = useServices().map;
  const palette = usePalette();
  const isDimmed = useSettingsStore((state) => state.isRedScreen) || isNightMode;
  const mapType = isDimmed && chosenType === 'standard' ? 'dark' : chosenType;
  const [{ width, height }, handleLayout] = useElementSize(cameraStore.getState().viewport);
  const requestedStyle = useRequestedStyle(mapType);
  const { hasFailed, ...loadHandlers } = useStyleFallback(requestedStyle, cameraStore);
  const activeStyle = hasFailed ? null : requestedStyle;
  const shadeOpacity = activeStyle && mapType !== 'dark' ? LIGHT_MAP_SHADE_OPACITY : DARK_MAP_SHADE_OPACITY;

  useLayoutEffect(() => cameraStore.setState({ camera: getInitialCamera(cameraStore) }), [cameraStore]);
  useEffect(
    () => cameraStore.setState({ viewport: { width, height, insets } }),
    [cameraStore, width, height, insets],
  );

  return (
    <View className="absolute inset-0 bg-screen" onLayout={handleLayout}>
      <CameraContext value={cameraStore}>
        <MapCanvas
          {...canvasProps}
          {...loadHandlers}
          mapStyle={activeStyle ?? getOutlineStyle(palette)}
          isOutline={!activeStyle}
        >
          {activeStyle && mapType === 'terrain' && hillshadeUrl && <HillshadeOverlay url={hillshadeUrl} />}
          <MapShade color={palette.skyNight} opacity={isDimmed ? shadeOpacity : 0} />
          {children}
        </MapCanvas>
        <RedFilter />
        <View pointerEvents="box-none" className="absolute justify-between px-3 pb-9 pt-2" style={insets}>
          <View pointerEvents="box-none">{showsStatus && <MapStatus />}</View>
          <View pointerEvents="box-none" className="items-start">
            {showsScaleBar && <ScaleBar />}
          </View>
          {mapType === 'osm' && <OpenStreetMapCredit />}
        </View>
      </CameraContext>
    </View>
  );
};
