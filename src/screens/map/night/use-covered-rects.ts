import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useCameraStore } from '@/components/map/camera-context';
import { getClearArea, projectToViewport, type ScreenRect } from '@/domain/geodesy/map-camera';
import { useMapViewStore } from '@/stores/map-view.store';
import { usePinStore } from '@/stores/pin.store';

/** Relative to the pin's tip. */
const PIN_RECT: ScreenRect = { x: -15, y: -40, width: 30, height: 42 };

/** Returns where the pin and the map's controls cover a square of `sizePx` that is centered on the pin. */
export const useCoveredRects = (sizePx: number): SharedValue<ScreenRect[]> => {
  const cameraStore = useCameraStore();
  const pin = usePinStore((state) => state.primary);
  const controlRects = useMapViewStore((state) => state.controlRects);
  const coveredRects = useSharedValue<ScreenRect[]>([]);

  useEffect(() => {
    const updateRects = (): void => {
      const { camera, viewport } = cameraStore.getState();
      const area = getClearArea(viewport);
      const pinPoint = projectToViewport(camera, viewport, pin);
      const rectsFromPin = Object.values(controlRects).map((rect) => ({
        ...rect,
        x: rect.x + area.x - pinPoint.x,
        y: rect.y + area.y - pinPoint.y,
      }));
      coveredRects.set(
        [PIN_RECT, ...rectsFromPin].map((rect) => ({
          ...rect,
          x: rect.x + sizePx / 2,
          y: rect.y + sizePx / 2,
        })),
      );
    };
    updateRects();
    return cameraStore.subscribe(updateRects);
  }, [cameraStore, controlRects, coveredRects, pin, sizePx]);
  return coveredRects;
};
