import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { clamp } from '@/domain/math/numbers';
import { createAxisRotation, multiplyQuaternions, type Quaternion } from '@/domain/math/quaternion';
import type { HorizontalPosition } from '@/domain/types';
import type { ArService, AttitudeSensorProps } from '@/services/ar.service';

import { StillLandscape } from './StillLandscape';

const DEGREES_PER_PX = 0.2;

const useAimStore = create<HorizontalPosition>(() => ({ azimuthDeg: 286, altitudeDeg: 10 }));

const toAimAttitude = ({ azimuthDeg, altitudeDeg }: HorizontalPosition): Quaternion =>
  multiplyQuaternions(createAxisRotation('z', -azimuthDeg), createAxisRotation('x', 90 + altitudeDeg));

const turnAim = (changeX: number, changeY: number): void =>
  useAimStore.setState(({ azimuthDeg, altitudeDeg }) => ({
    azimuthDeg: azimuthDeg - changeX * DEGREES_PER_PX,
    altitudeDeg: clamp(altitudeDeg + changeY * DEGREES_PER_PX, -90, 90),
  }));

const CameraPreview = (): ReactElement => {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => turnAim(changeX, changeY)),
    [],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View style={{ position: 'absolute', inset: 0 }}>
        <StillLandscape altitudeDeg={useAimStore((aim) => aim.altitudeDeg)} />
      </View>
    </GestureDetector>
  );
};

const AttitudeSensor = ({ attitude }: AttitudeSensorProps): null => {
  const aim = useAimStore();
  useEffect(() => attitude.set(toAimAttitude(aim)), [attitude, aim]);
  return null;
};

/** Stands in for the camera and the rotation sensor in a browser: a drag turns the phone. */
export const createSimulatedAr = (): ArService => {
  // Open the app with ?camera=denied to see the refusal.
  const isGranted = new URLSearchParams(location.search).get('camera') !== 'denied';
  return {
    checkCameraPermission: () => Promise.resolve(isGranted),
    requestCameraPermission: () => Promise.resolve(isGranted),
    lockDisplay: () => () => undefined,
    CameraPreview,
    AttitudeSensor,
  };
};
