import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { estimateSkyMagnitude, findSkyBand, SKY_BANDS } from '@/domain/light-pollution/sky-brightness';
import { formatNumber } from '@/helpers/format-number';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { LightPollutionSheet } from './LightPollutionSheet';
import { SKY_BAND_COLORS } from './sky-band-colors';
import { useIsMapCompact } from './use-is-map-compact';

/** The estimate at the pin over the color scale, on which its band is outlined. A tap explains the bands. */
export const LightPollutionLegend = (): ReactElement => {
  const palette = usePalette();
  const isCompact = useIsMapCompact();
  const [isOpen, setIsOpen] = useState(false);
  const magnitude = estimateSkyMagnitude(usePinStore((state) => state.primary));
  const bandId = magnitude === null ? null : findSkyBand(magnitude);

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="w-full max-w-64 gap-1.5 self-center rounded-card border border-raised bg-surface/95 px-3 py-2 active:opacity-70"
      >
        <View className="flex-row items-center">
          <View className="flex-1">
            <AppText variant="tab" color="secondary" maxFontSizeMultiplier={1.2}>
              {t('sky.lightPollution.estimate')}
            </AppText>
            <AppText variant="label" maxFontSizeMultiplier={1.2}>
              {magnitude === null
                ? t('sky.lightPollution.noData')
                : t('sky.lightPollution.atPin', {
                    band: t(`sky.lightPollution.bands.${findSkyBand(magnitude)}.name`),
                    magnitude: formatNumber(magnitude, 1),
                  })}
            </AppText>
          </View>
          <Icon name="information-outline" size={18} />
        </View>
        <View className="flex-row gap-0.5">
          {SKY_BANDS.map(({ id }) => (
            <View
              key={id}
              className={`h-2.5 flex-1 rounded-sm border ${id === bandId ? 'border-primary' : 'border-raised'}`}
              style={{ backgroundColor: palette[SKY_BAND_COLORS[id]] }}
            />
          ))}
        </View>
        <View aria-hidden className={isCompact ? 'hidden' : '-mt-1 flex-row justify-between'}>
          {(['dark', 'city'] as const).map((id) => (
            <AppText key={id} variant="tab" color="secondary" maxFontSizeMultiplier={1.2}>
              {t(`sky.lightPollution.bands.${id}.name`)}
            </AppText>
          ))}
        </View>
      </Pressable>
      {isOpen && <LightPollutionSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};
