import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useElementSize } from '@/hooks/use-element-size';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/hooks/use-services';
import type { BaseStyleId } from '@/services/map.service';

import { CameraContext } from './camera-context';
import type { MapCanvasProps } from './map-props';
import { MapCanvas } from './MapCanvas';
import { getOutlineStyle } from './outline-style';

interface BaseMapProps extends Pick<
  MapCanvasProps,
  'cameraStore' | 'insets' | 'onPress' | 'onLongPress' | 'children'
> {
  styleId: BaseStyleId;
}

/** A map that fills its parent. Memoize `insets`. */
export const BaseMap = ({ styleId, ...canvasProps }: BaseMapProps): ReactElement => {
  const { cameraStore, insets } = canvasProps;
  const { styleUrls } = useServices().map;
  const palette = usePalette();
  const [{ width, height }, handleLayout] = useElementSize(cameraStore.getState().viewport);

  useEffect(
    () => cameraStore.setState({ viewport: { width, height, insets } }),
    [cameraStore, width, height, insets],
  );

  return (
    <View className="absolute inset-0 bg-screen" onLayout={handleLayout}>
      <CameraContext value={cameraStore}>
        <MapCanvas {...canvasProps} mapStyle={styleUrls?.[styleId] ?? getOutlineStyle(palette)} />
      </CameraContext>
    </View>
  );
};
