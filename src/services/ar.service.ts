import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Quaternion } from '@/domain/math/quaternion';

import type { Unsubscribe } from './device.service';

export interface CameraPreviewProps {
  onError: () => void;
}

export interface AttitudeSensorProps {
  /** Receives each result of toAttitude on the UI thread. */
  attitude: SharedValue<Quaternion | null>;
}

/** The camera and the sensor run while their components are mounted. */
export interface ArService {
  /** Never prompts. */
  checkCameraPermission: () => Promise<boolean>;
  requestCameraPermission: () => Promise<boolean>;
  /** Keeps the display awake and in portrait until the returned function is called. */
  lockDisplay: () => Unsubscribe;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  AttitudeSensor: ComponentType<AttitudeSensorProps>;
}
