import type { LngLat, Map as WebMap, MapMouseEvent, MapTouchEvent } from 'mapbox-gl';

const LONG_PRESS_DURATION_MS = 500;

/** mapbox-gl has no long-press event. Presses that start on a marker are ignored. */
export const listenForLongPress = (map: WebMap, onLongPress: (position: LngLat) => void): void => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timer);
  const start = ({ lngLat, originalEvent }: MapMouseEvent | MapTouchEvent): void => {
    cancel();
    const isMultiTouch = 'touches' in originalEvent && originalEvent.touches.length > 1;
    if (isMultiTouch || originalEvent.target !== map.getCanvas()) return;
    timer = setTimeout(() => onLongPress(lngLat), LONG_PRESS_DURATION_MS);
  };
  map.on('mousedown', start);
  map.on('touchstart', start);
  for (const eventType of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'rotatestart',
    'remove',
  ] as const) {
    map.on(eventType, cancel);
  }
};
