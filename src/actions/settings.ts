import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

import { persistPreference } from './persist-preference';

const SETTINGS_KEY = 'settings';

export const startSettings = async (
  services: Pick<Services, 'preferenceRepository' | 'device'>,
): Promise<Unsubscribe> => {
  const stored = settingsSchema.safeParse(await services.preferenceRepository.readPreference(SETTINGS_KEY));
  updateSettings(stored.data ?? { ...DEFAULT_SETTINGS, units: services.device.preferredUnits });
  return persistPreference(services, SETTINGS_KEY, useSettingsStore);
};

export const dismissHint = (hintId: string): void =>
  updateSettings({ dismissedHintIds: [...useSettingsStore.getState().dismissedHintIds, hintId] });
