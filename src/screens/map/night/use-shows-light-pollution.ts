import { useSettingsStore } from '@/stores/settings.store';

export const useShowsLightPollution = (): boolean =>
  useSettingsStore((state) => state.isNightMode && state.showsLightPollution);
