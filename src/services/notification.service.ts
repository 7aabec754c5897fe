import type { LocalNotification } from '@/domain/reminders/plan-schedule';

import type { Unsubscribe } from './device.service';

/** Local notifications. Nothing is pushed from a server. */
export interface NotificationService {
  /** Opens the system page that allows exact alarms, and resolves on return. Null where they need no consent. */
  requestExactAlarms: (() => Promise<void>) | null;
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt when it still can. Resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
  listPending: () => Promise<LocalNotification[]>;
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports the path of each tapped notification, starting with the one that launched the app. */
  subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
}
