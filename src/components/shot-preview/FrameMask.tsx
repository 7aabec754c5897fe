import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ShotCamera } from '@/domain/shot/framing';

interface FrameMaskProps {
  camera: ShotCamera;
}

/** Dims the parts of the image that are outside the lens's frame. */
export const FrameMask = ({ camera }: FrameMaskProps): ReactElement | null => {
  const width = (camera.width - camera.frameWidth) / 2;
  if (width < 1) return null;
  return (
    <View className="absolute inset-0 flex-row justify-between">
      <View className="border-r border-primary/25 bg-input/45" style={{ width }} />
      <View className="border-l border-primary/25 bg-input/45" style={{ width }} />
    </View>
  );
};
