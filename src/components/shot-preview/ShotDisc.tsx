import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { computePosition } from '@/domain/astronomy/position';
import { computeDiscAspectRatio, computeMoonTiltDeg } from '@/domain/shot/disc-appearance';

import { MoonDisc } from '../drawings/MoonDisc';
import { computeDiscRadiusPx, projectPositions, type SkyLayerProps } from './shot-layer';

/** A wide lens would otherwise show nothing. */
const MIN_SIZE_PX = 3;

interface ShotDiscProps extends SkyLayerProps {
  /** Draws a faint disc, to show where it is behind the terrain. */
  isHidden?: boolean;
}

export const ShotDisc = ({ isHidden = false, ...props }: ShotDiscProps): ReactElement | null => {
  const { camera, body, observer, timeMs } = props;
  const [center] = projectPositions(camera, [computePosition(body, observer, timeMs)]);
  if (!center) return null;
  const size = Math.max(MIN_SIZE_PX, 2 * computeDiscRadiusPx(props));
  const { illuminationFraction, isWaxing } = computeMoonPhase(timeMs);

  return (
    <View
      testID="shot-disc"
      className="absolute"
      style={{
        left: center.x - size / 2,
        top: center.y - size / 2,
        width: size,
        height: size,
        opacity: isHidden ? 0.3 : 1,
        transform: [{ scaleY: computeDiscAspectRatio(body, observer, timeMs) }],
      }}
    >
      {body === 'moon' ? (
        <MoonDisc
          size={size}
          illuminationFraction={illuminationFraction}
          isWaxing={isWaxing}
          rotationDeg={computeMoonTiltDeg(observer, timeMs)}
        />
      ) : (
        <View className="flex-1 rounded-full bg-sunrise" />
      )}
    </View>
  );
};
