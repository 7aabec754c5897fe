import type { SkyBandId } from '@/domain/light-pollution/sky-brightness';
import type { ColorToken } from '@/theme/palette';

/** Each is brighter than the one before, so the order survives the red screen and color blindness. */
export const SKY_BAND_COLORS: Record<SkyBandId, ColorToken> = {
  dark: 'glowDark',
  rural: 'glowRural',
  suburban: 'glowSuburban',
  urban: 'glowUrban',
  city: 'glowCity',
};
