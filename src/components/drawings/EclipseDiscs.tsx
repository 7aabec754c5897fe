import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { computeObscurationFraction, type EclipseView } from '@/domain/eclipse/besselian';
import { useColorFilter } from '@/hooks/use-color-filter';

export type DiscGeometry = Pick<EclipseView, 'separation' | 'moonRadius' | 'moonAngleRad'>;

const COLORS = { sun: '#ffd76a', corona: '#ffffff', outerCorona: '#8b93e8', moon: '#000000' };
const CORONA_RADIUS = 2.7;

interface EclipseDiscsProps {
  discs: DiscGeometry;
  sunRadiusPx: number;
  /** Outside totality the moon has the color of the sky in front of it. */
  skyColor: string;
}

/** SVG content: the sun at the origin with the zenith up, the moon, and the corona in totality. */
export const EclipseDiscs = ({ discs, sunRadiusPx, skyColor }: EclipseDiscsProps): ReactElement => {
  const filterColor = useColorFilter();
  const gradientId = useId();
  const isTotal = computeObscurationFraction(discs) === 1;
  const offsetPx = discs.separation * sunRadiusPx;
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.39} stopColor={filterColor(COLORS.corona)} stopOpacity={1} />
          <Stop offset={0.425} stopColor={filterColor(COLORS.corona)} stopOpacity={0.62} />
          <Stop offset={0.52} stopColor={filterColor(COLORS.outerCorona)} stopOpacity={0.36} />
          <Stop offset={0.7} stopColor={filterColor(COLORS.outerCorona)} stopOpacity={0.12} />
          <Stop offset={1} stopColor={filterColor(COLORS.outerCorona)} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isTotal ? (
        <Circle testID="corona" r={CORONA_RADIUS * sunRadiusPx} fill={`url(#${gradientId})`} />
      ) : (
        <Circle r={sunRadiusPx} fill={filterColor(COLORS.sun)} />
      )}
      <Circle
        cx={-offsetPx * Math.sin(discs.moonAngleRad)}
        cy={-offsetPx * Math.cos(discs.moonAngleRad)}
        r={discs.moonRadius * sunRadiusPx}
        fill={isTotal ? COLORS.moon : skyColor}
      />
    </G>
  );
};
