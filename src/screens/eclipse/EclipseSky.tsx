import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/controls/AppText';
import { EclipseDiscs } from '@/components/drawings/EclipseDiscs';
import { computeObscurationFraction, type EclipseView } from '@/domain/eclipse/besselian';
import { formatObscuration } from '@/helpers/describe-eclipse';
import { formatAngle } from '@/helpers/format-angle';
import { useColorFilter } from '@/hooks/use-color-filter';
import { useElementSize } from '@/hooks/use-element-size';
import { t } from '@/i18n';

import { computeSkyColor, placeHorizon } from './sky-appearance';
import { useSunAltitudeDeg } from './use-sun-altitude';

/** The shorter side of the view, in radii of the sun's disc. */
const VIEW_SIZE_RADII = 4.8;

interface EclipseSkyProps {
  view: EclipseView;
  sunRadiusDeg: number;
}

/** The sun as it stands in the sky, with the zenith up. */
export const EclipseSky = ({ view, sunRadiusDeg }: EclipseSkyProps): ReactElement => {
  const [{ width, height }, handleLayout] = useElementSize({ width: 358, height: 220 });
  const altitudeDeg = useSunAltitudeDeg(view);
  const obscurationFraction = computeObscurationFraction(view);
  const skyColor = useColorFilter()(computeSkyColor(obscurationFraction, altitudeDeg));
  const sunRadiusPx = Math.min(width, height) / VIEW_SIZE_RADII;
  const horizon = placeHorizon(altitudeDeg, (height / sunRadiusPx) * sunRadiusDeg);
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
