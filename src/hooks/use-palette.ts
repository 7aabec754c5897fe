import { useSettingsStore } from '@/stores/settings.store';
import { NIGHT_VISION_PALETTE, type Palette, STANDARD_PALETTE } from '@/theme/palette';

export const usePalette = (): Palette =>
  useSettingsStore(({ isRedScreen }) => (isRedScreen ? NIGHT_VISION_PALETTE : STANDARD_PALETTE));
