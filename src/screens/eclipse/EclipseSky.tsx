import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '@/components/controls/AppText';
import { EclipseDiscs } from '@/components/drawings/EclipseDiscs';
import { computeObscurationFraction, type EclipseView } from '@/domain/eclipse/besselian';
import { isSunUp } from '@/domain/eclipse/circumstances';
import { formatObscuration } from '@/helpers/describe-eclipse';
import { formatAngle } from '@/helpers/format-angle';
import { useColorFilter } from '@/hooks/use-color-filter';
import { useElementSize } from '@/hooks/use-element-size';
import { t } from '@/i18n';

import { computeHorizonPlacement, computeSkyColor } from './sky-appearance';
import { useSunAltitudeDeg } from './use-sun-altitude';

/** The shorter side of the view, in radii of the sun's disc. */
const VIEW_SIZE_RADII = 4.8;

/** The light that the air scatters around the sun. It lies in front of the moon, and fades as the sun is covered. */
const AUREOLE = { color: '#fff3d0', radiusInSunRadii: 4.5, maxOpacity: 0.6 };

interface EclipseSkyProps {
  view: EclipseView;
  sunRadiusDeg: number;
}

/** The sun as it stands in the sky, with the zenith up. */
export const EclipseSky = ({ view, sunRadiusDeg }: EclipseSkyProps): ReactElement => {
  const [{ width, height }, handleLayout] = useElementSize({ width: 358, height: 220 });
  const altitudeDeg = useSunAltitudeDeg(view);
  const obscurationFraction = computeObscurationFraction(view);
  const filterColor = useColorFilter();
  const gradientId = useId();
  const skyColor = filterColor(computeSkyColor(obscurationFraction, altitudeDeg));
  const sunRadiusPx = Math.min(width, height) / VIEW_SIZE_RADII;
  const horizon = computeHorizonPlacement(altitudeDeg, (height / sunRadiusPx) * sunRadiusDeg);
  const trueScaleLabel = t(
    altitudeDeg > -sunRadiusDeg ? 'eclipse.simulator.horizon' : 'eclipse.belowHorizon',
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('eclipse.simulator.sky', { percent: formatObscuration(obscurationFraction) })}
      onLayout={handleLayout}
      className="flex-1 overflow-hidden rounded-card border border-raised"
      style={{ backgroundColor: skyColor }}
    >
      <View className="absolute inset-0">
        <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          <EclipseDiscs discs={view} sunRadiusPx={sunRadiusPx} skyColor={skyColor} />
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset={0} stopColor={filterColor(AUREOLE.color)} stopOpacity={1} />
              <Stop offset={0.45} stopColor={filterColor(AUREOLE.color)} stopOpacity={0.35} />
              <Stop offset={1} stopColor={filterColor(AUREOLE.color)} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          {isSunUp(view) && (
            <Circle
              r={AUREOLE.radiusInSunRadii * sunRadiusPx}
              fill={`url(#${gradientId})`}
              opacity={AUREOLE.maxOpacity * (1 - obscurationFraction)}
            />
          )}
        </Svg>
      </View>
      {horizon && (
        <View
          className="absolute inset-x-0 bottom-0 items-center justify-center border-t border-outline bg-surface"
          style={{ top: height * (0.5 + horizon.offset) }}
        >
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1}>
            {horizon.isToScale
              ? trueScaleLabel
              : t('eclipse.simulator.distantHorizon', { angle: formatAngle(altitudeDeg) })}
          </AppText>
        </View>
      )}
    </View>
  );
};
