import type { LocalNotification } from '@/domain/reminders/plan-schedule';
import type { NotificationService } from '@/services/notification.service';

/** Set this localStorage key to "denied" to see the screens of a refused permission. */
const PERMISSION_KEY = 'notificationPermission';

const hasPermission = (): Promise<boolean> =>
  Promise.resolve(localStorage.getItem(PERMISSION_KEY) !== 'denied');

/** Stands in for local notifications in a browser. It keeps the schedule in memory and delivers nothing. */
export const createSimulatedNotifications = (): NotificationService => {
  const pending = new Map<string, LocalNotification>();
  return {
    requestExactAlarms: null,
    hasPermission,
    requestPermission: hasPermission,
    listPending: () => Promise.resolve([...pending.values()]),
    schedule: (notification) => Promise.resolve(void pending.set(notification.id, notification)),
    cancel: (id) => Promise.resolve(void pending.delete(id)),
    subscribeToTaps: () => () => undefined,
  };
};
