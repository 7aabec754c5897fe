import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useCameraStore } from '@/components/map/camera-context';
import { projectToViewport, type ScreenRect } from '@/domain/geodesy/map-camera';
import { translateRect } from '@/domain/math/rect';
import { usePinStore } from '@/stores/pin.store';

import { listCoveredRects } from '../labels/covered-rects';
import { useLabelObstacles } from '../labels/use-label-obstacles';

/** Returns where the pins and the map's controls cover a square of `sizePx` that is centered on the primary pin. */
export const useCoveredRects = (sizePx: number): SharedValue<ScreenRect[]> => {
  const cameraStore = useCameraStore();
  const pin = usePinStore((state) => state.primary);
  const obstacles = useLabelObstacles();
  const coveredRects = useSharedValue<ScreenRect[]>([]);

  useEffect(() => {
    const updateRects = (): void => {
      const frame = cameraStore.getState();
      const { x, y } = projectToViewport(frame.camera, frame.viewport, pin);
      const offset = { x: sizePx / 2 - x, y: sizePx / 2 - y };
      coveredRects.set(listCoveredRects(frame, obstacles).map((rect) => translateRect(rect, offset)));
    };
    updateRects();
    return cameraStore.subscribe(updateRects);
  }, [cameraStore, obstacles, coveredRects, pin, sizePx]);
  return coveredRects;
};
