import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

export const updateSettings = (changes: Partial<Settings>): void => useSettingsStore.setState(changes);
