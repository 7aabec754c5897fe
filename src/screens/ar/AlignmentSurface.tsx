import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { dragCalibration, pinchCalibration } from '@/domain/sky/ar-camera';

import type { ArCamera } from './use-ar-camera';

/** Covers the view while the user aligns it: a drag moves the overlay, and a pinch scales it. */
export const AlignmentSurface = ({ camera, liveCalibration, applyCalibration }: ArCamera): ReactElement => {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('ar-drag')
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => {
        const currentCamera = camera.get();
        if (currentCamera)
          liveCalibration.set(
            dragCalibration(liveCalibration.get(), currentCamera, { x: changeX, y: changeY }),
          );
      })
      .onEnd(() => scheduleOnRN(applyCalibration, liveCalibration.get()));
    const pinch = Gesture.Pinch()
      .withTestId('ar-pinch')
      .onChange(({ scaleChange }) =>
        liveCalibration.set(pinchCalibration(liveCalibration.get(), scaleChange)),
      )
      .onEnd(() => scheduleOnRN(applyCalibration, liveCalibration.get()));
    return Gesture.Race(pan, pinch);
  }, [camera, liveCalibration, applyCalibration]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0" />
    </GestureDetector>
  );
};
