import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@/theme/palette';

interface PinShapeProps {
  color: ColorToken;
}

/** A map pin whose tip is at the middle of its bottom edge. */
export const PinShape = ({ color }: PinShapeProps): ReactElement => {
  const palette = usePalette();
  return (
    <Svg width={28} height={38} viewBox="0 0 28 38">
      <Path
        d="M14 37C10 29 1.5 22 1.5 13.5a12.5 12.5 0 0 1 25 0C26.5 22 18 29 14 37Z"
        fill={palette[color]}
        stroke={palette.primary}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      <Circle cx={14} cy={13.5} r={4.4} fill={palette.primary} />
    </Svg>
  );
};
