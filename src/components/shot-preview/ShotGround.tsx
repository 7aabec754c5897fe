import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import type { PinholeCamera } from '@/domain/sky/camera-projection';
import type { HorizontalPosition } from '@/domain/types';
import { toSvgPath } from '@/helpers/svg-path';
import { useColorFilter } from '@/hooks/use-color-filter';
import { usePalette } from '@/hooks/use-palette';
import type { SubjectView } from '@/hooks/use-subject-view';

import { projectPositions } from './shot-layer';

const GROUND_COLOR = '#141827';
const SUBJECT_COLOR = '#0c0f1a';

/** One side of a tower, from the base up, as fractions of its height. Only the subject's height is known. */
const TOWER_OUTLINE = [
  { halfWidth: 0.075, level: 0 },
  { halfWidth: 0.05, level: 0.72 },
  { halfWidth: 0.028, level: 0.72 },
  { halfWidth: 0.022, level: 0.86 },
  { halfWidth: 0.002, level: 1 },
];

/** A lower subject, such as a summit, gets a pointer instead of a tower. */
const MIN_TOWER_HEIGHT_PX = 6;

const getTowerPath = (base: ScreenPoint, top: ScreenPoint): string => {
  const heightPx = base.y - top.y;
  const getSide = (sign: number): ScreenPoint[] =>
    TOWER_OUTLINE.map(({ halfWidth, level }) => ({
      x: base.x + (top.x - base.x) * level + sign * halfWidth * heightPx,
      y: base.y - level * heightPx,
    }));
  return `${toSvgPath([...getSide(-1), ...getSide(1).reverse()])}Z`;
};

interface ShotGroundProps {
  camera: PinholeCamera;
  horizonProfile: HorizontalPosition[];
  subjectView: SubjectView | null;
}

export const ShotGround = ({ camera, horizonProfile, subjectView }: ShotGroundProps): ReactElement => {
  const palette = usePalette();
  const filterColor = useColorFilter();
  const skyline = projectPositions(camera, horizonProfile);
  const bottom = Math.max(camera.height, ...skyline.map(({ y }) => y));
  const [base, top] = projectPositions(camera, subjectView ? [subjectView.base, subjectView.top] : []);

  const renderSubject = (): ReactElement | null => {
    if (!base || !top) return null;
    if (base.y - top.y < MIN_TOWER_HEIGHT_PX)
      return <Path d={`M${top.x} ${top.y}l5 9h-10Z`} fill={palette.secondaryPin} stroke={palette.primary} />;
    return (
      <Path
        d={getTowerPath(base, top)}
        fill={subjectView?.isHidden ? 'none' : filterColor(SUBJECT_COLOR)}
        stroke={palette.secondaryPin}
        strokeWidth={0.6}
        strokeDasharray={subjectView?.isHidden ? '3 3' : undefined}
      />
    );
  };

  return (
    <View className="absolute inset-0">
      <Svg width={camera.width} height={camera.height}>
        {skyline[0] && (
          <Path d={`${toSvgPath(skyline)}V${bottom}H${skyline[0].x}Z`} fill={filterColor(GROUND_COLOR)} />
        )}
        <Path
          d={toSvgPath(skyline)}
          fill="none"
          stroke={palette.secondaryPin}
          strokeOpacity={0.5}
          strokeWidth={0.8}
        />
        {renderSubject()}
      </Svg>
    </View>
  );
};
