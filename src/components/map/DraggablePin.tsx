import { type ReactElement, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { projectToViewport, type ScreenPoint, unprojectFromViewport } from '@/domain/geodesy/map-camera';
import type { Coordinates } from '@/domain/types';
import { useFrameThrottle } from '@/hooks/use-frame-throttle';
import { useLatestCallback } from '@/hooks/use-latest-callback';
import { useServices } from '@/hooks/use-services';
import type { ColorToken } from '@/theme/palette';

import { AnchoredOverlay } from './AnchoredOverlay';
import { useCameraStore } from './camera-context';
import { BOTTOM_ANCHOR } from './map-props';
import { PinHandle } from './PinHandle';

const LIFT_PX = 10;

/** Shorter than the map's long press, which on iOS would otherwise take the touch from a held pin. */
const HOLD_DURATION_MS = 250;

interface DraggablePinProps {
  /** Identifies the gesture in tests. */
  testID: string;
  coordinates: Coordinates;
  color: ColorToken;
  label: string;
  isLocked?: boolean;
  onDragStart?: () => void;
  onDrag: (coordinates: Coordinates) => void;
}

/** A pin that follows the finger at once. Mapbox's own draggable annotation waits for a long press on iOS. */
export const DraggablePin = ({
  testID,
  coordinates,
  color,
  label,
  isLocked = false,
  onDragStart,
  onDrag,
}: DraggablePinProps): ReactElement => {
  const { device } = useServices();
  const cameraStore = useCameraStore();
  const liftPx = useSharedValue(0);
  const touchOrigin = useSharedValue<ScreenPoint>({ x: 0, y: 0 });
  const tipOriginRef = useRef<ScreenPoint>({ x: 0, y: 0 });

  const startDrag = useLatestCallback(() => {
    const { camera, viewport } = cameraStore.getState();
    tipOriginRef.current = projectToViewport(camera, viewport, coordinates);
    device.playSelectionHaptic();
    onDragStart?.();
  });
  const moveTip = useFrameThrottle((offsetX: number, offsetY: number) => {
    const { camera, viewport } = cameraStore.getState();
    const { x, y } = tipOriginRef.current;
    onDrag(unprojectFromViewport(camera, viewport, { x: x + offsetX, y: y + offsetY }));
  });

  // Window coordinates stay valid while the view moves under the finger.
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .enabled(!isLocked)
        .minDistance(1)
        .maxPointers(1)
        .onBegin(({ absoluteX, absoluteY }) => touchOrigin.set({ x: absoluteX, y: absoluteY }))
        .onStart(() => {
          liftPx.set(withTiming(LIFT_PX, { duration: 120 }));
          scheduleOnRN(startDrag);
        })
        .onUpdate(({ absoluteX, absoluteY }) =>
          scheduleOnRN(moveTip, absoluteX - touchOrigin.get().x, absoluteY - touchOrigin.get().y),
        )
        .onFinalize(() => liftPx.set(withTiming(0, { duration: 120 }))),
    [testID, isLocked, liftPx, touchOrigin, startDrag, moveTip],
  );
  const gesture = useMemo(
    () => Gesture.Simultaneous(pan, Gesture.LongPress().enabled(!isLocked).minDuration(HOLD_DURATION_MS)),
    [pan, isLocked],
  );

  return (
    <AnchoredOverlay
      coordinates={coordinates}
      anchor={BOTTOM_ANCHOR}
      interaction={isLocked ? 'press' : 'drag'}
    >
      <PinHandle gesture={gesture} liftPx={liftPx} color={color} label={label} />
    </AnchoredOverlay>
  );
};
