import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { estimateSkyMagnitude, findSkyBand, SKY_BANDS } from '@/domain/light-pollution/sky-brightness';
import { formatNumber } from '@/helpers/format-number';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { LightPollutionSheet } from './LightPollutionSheet';
import { SKY_BAND_COLORS } from './sky-band-colors';

/** The estimate at the pin over the color scale, on which its band is outlined. A tap explains the bands. */
export const LightPollutionLegend = (): ReactElement => {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const magnitude = estimateSkyMagnitude(usePinStore((state) => state.primary));
  const bandId = magnitude === null ? null : findSkyBand(magnitude);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 w-full max-w-56 justify-center gap-1 self-center rounded-card border border-raised bg-surface/95 px-3 py-1 active:opacity-70"
      >
        <View className="flex-row items-center justify-between gap-2">
          <AppText variant="caption" maxFontSizeMultiplier={1.2} className="shrink">
            {magnitude === null
              ? t('sky.lightPollution.noData')
              : t('sky.lightPollution.atPin', {
                  band: t(`sky.lightPollution.bands.${findSkyBand(magnitude)}.name`),
                  magnitude: formatNumber(magnitude, 1),
                })}
          </AppText>
          <AppText variant="tab" color="secondary" maxFontSizeMultiplier={1.2}>
            {t('sky.lightPollution.estimate')}
          </AppText>
        </View>
        <View className="flex-row gap-0.5">
          {SKY_BANDS.map(({ id }) => (
            <View
              key={id}
              className={`h-2 flex-1 rounded-sm border ${id === bandId ? 'border-primary' : 'border-raised'}`}
              style={{ backgroundColor: palette[SKY_BAND_COLORS[id]] }}
            />
          ))}
        </View>
      </Pressable>
      {isOpen && <LightPollutionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
