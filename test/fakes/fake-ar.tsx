import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** Upright and facing magnetic north. */
const FACING_NORTH = { x: Math.SQRT1_2, y: 0, z: 0, w: Math.SQRT1_2 };

export const createFakeAr = ({ isCameraGranted = true, attitude: reading = FACING_NORTH } = {}) => {
  const ar = {
    isCameraGranted,
    isDisplayLocked: false,
    checkCameraPermission: async () => ar.isCameraGranted,
    requestCameraPermission: jest.fn(async () => ar.isCameraGranted),
    lockDisplay: () => {
      ar.isDisplayLocked = true;
      return () => (ar.isDisplayLocked = false);
    },
    CameraPreview: (props) => <View testID="camera-preview" {...props} />,
    AttitudeSensor: function AttitudeSensor({ attitude }) {
      useLayoutEffect(() => void attitude.set(reading), [attitude]);
      return <View testID="attitude-sensor" />;
    },
  };
  return ar;
};
