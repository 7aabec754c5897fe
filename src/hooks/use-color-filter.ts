import { useSettingsStore } from '@/stores/settings.store';
import { toNightVisionColor } from '@/theme/palette';

const keepColor = (hexColor: string): string => hexColor;

/** Returns the filter for an illustration's own #rrggbb colors, which turns them red on the red screen. */
export const useColorFilter = (): ((hexColor: string) => string) =>
  useSettingsStore(({ isRedScreen }) => (isRedScreen ? toNightVisionColor : keepColor));
