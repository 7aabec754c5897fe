import { Camera, CameraView } from 'expo-camera';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  IOSReferenceFrame,
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';

import { toAttitude } from '@/domain/sky/attitude';

import type { ArService, AttitudeSensorProps, CameraPreviewProps } from './ar.service';

const KEEP_AWAKE_TAG = 'ar-view';
const SENSOR_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

const CameraPreview = ({ onError }: CameraPreviewProps): ReactElement => (
  <CameraView facing="back" mute style={StyleSheet.absoluteFill} onMountError={onError} />
);

const AttitudeSensor = ({ attitude }: AttitudeSensorProps): null => {
  // The default frame on iOS does not refer to north, and the adjustment goes through Euler angles.
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, {
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
    adjustToInterfaceOrientation: false,
  });
  useAnimatedReaction(
    () => sensor.value,
    (reading) => attitude.set(toAttitude(reading, SENSOR_PLATFORM)),
  );
  return null;
};

export const createArService = (): ArService | null => ({
  checkCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  lockDisplay: () => {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    void lockAsync(OrientationLock.PORTRAIT_UP);
    return () => {
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
      void unlockAsync();
    };
  },
  CameraPreview,
  AttitudeSensor,
});
