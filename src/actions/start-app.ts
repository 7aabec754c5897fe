import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { migrateDatabase } from '@/storage/migrate';

import { startConnectivity } from './connectivity';
import { startFind } from './find';
import { startOfflineRegions } from './offline-regions';
import { startPin } from './pin';
import { startCompass } from './position';
import { startRecentSearches } from './recent-searches';
import { startReminders } from './reminder-schedule';
import { loadSession } from './session';
import { startSettings } from './settings';
import { startSync } from './sync/sync';
import { startTime } from './time';

/** Loads a feature's stored state and starts its subscriptions. It must not wait for the network. */
type StartupStep = (services: Services) => Promise<Unsubscribe | void> | Unsubscribe;

/** The steps run in this order, before the first screen renders. */
const STARTUP_STEPS: StartupStep[] = [
  startSettings,
  startConnectivity,
  loadSession,
  startSync,
  startPin,
  startTime,
  startCompass,
  startOfflineRegions,
  startRecentSearches,
  startReminders,
  startFind,
];

export const startApp = async (services: Services): Promise<Unsubscribe> => {
  const subscriptions: (Unsubscribe | void)[] = [];
  const stopApp = (): void => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  try {
    await migrateDatabase(services.database);
    for (const startStep of STARTUP_STEPS) subscriptions.push(await startStep(services));
    return stopApp;
  } catch (error) {
    stopApp();
    throw error;
  }
};
