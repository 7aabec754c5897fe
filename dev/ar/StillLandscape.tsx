import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { toRadians } from '@/domain/math/angles';
import { clamp } from '@/domain/math/numbers';
import { DEFAULT_CALIBRATION } from '@/domain/sky/ar-camera';
import { computeFocalLengthPx } from '@/domain/sky/camera-projection';
import { toSvgPath } from '@/helpers/svg-path';
import { useBodyPosition } from '@/hooks/use-body-position';

const DAY_COLORS = {
  sky: ['#1d3f70', '#4f7aa6', '#d9a878'],
  ridges: ['#66718c', '#3f4b63', '#232d3b', '#11171c'],
};
const NIGHT_COLORS = {
  sky: ['#03050c', '#0a1024', '#1d2542'],
  ridges: ['#131930', '#0d1222', '#080b15', '#040509'],
};
const RIDGE_STEP_PX = 4;

/** Sums folded sine waves, which gives peaks at several scales. */
const computeRidgeHeightPx = (x: number, ridgeIndex: number): number =>
  [1, 2.3, 5.1, 11.7].reduce(
    (heightPx, frequency) =>
      heightPx +
      (46 / frequency) * (1 - Math.abs(Math.sin((x * frequency) / 130 + ridgeIndex * 2.1 + frequency))),
    0,
  );

interface StillLandscapeProps {
  altitudeDeg: number;
}

/** Mountain ridges, whose horizon lies where a camera aimed at `altitudeDeg` would see it. */
export const StillLandscape = ({ altitudeDeg }: StillLandscapeProps): ReactElement => {
  const { width, height } = useWindowDimensions();
  const colors = useBodyPosition('sun').altitudeDeg > -6 ? DAY_COLORS : NIGHT_COLORS;
  const focalLengthPx = computeFocalLengthPx(Math.max(width, height), DEFAULT_CALIBRATION.fieldOfViewDeg);
  const horizonY = height / 2 + focalLengthPx * Math.tan(toRadians(clamp(altitudeDeg, -80, 80)));

  const getRidgePath = (ridgeIndex: number): string => {
    const crest = Array.from({ length: Math.ceil(width / RIDGE_STEP_PX) + 1 }, (_, index) => ({
      x: index * RIDGE_STEP_PX,
      y: horizonY + 14 + 42 * ridgeIndex - computeRidgeHeightPx(index * RIDGE_STEP_PX, ridgeIndex),
    }));
    const bottomY = Math.max(height, horizonY + height);
    return toSvgPath([...crest, { x: width, y: bottomY }, { x: 0, y: bottomY }]);
  };

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient
          id="sky"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={horizonY - 480}
          y2={horizonY}
        >
          {colors.sky.map((color, index) => (
            <Stop key={color} offset={[0, 0.65, 1][index]} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#sky)" />
      {colors.ridges.map((color, index) => (
        <Path key={color} d={getRidgePath(index)} fill={color} />
      ))}
    </Svg>
  );
};
