import type { NotificationService } from './notification.service';

/** A browser cannot schedule a notification for a closed page. */
export const createNotificationService = (): NotificationService | null => null;
