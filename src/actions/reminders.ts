import {
  computeTriggerTimeMs,
  EVENT_TYPES,
  type EventReminder,
  isLocalEvent,
  type ReminderEvent,
} from '@/domain/reminders/reminder';
import { t } from '@/i18n';
import type { Services } from '@/services/services';
import { useRemindersStore } from '@/stores/reminders.store';

import { reconcileReminders, type ScheduleServices } from './reminder-schedule';
import { showToast } from './toast';

type ReminderServices = ScheduleServices & Pick<Services, 'reminderRepository' | 'createUuid'>;

export interface ReminderDraft extends Pick<
  EventReminder,
  'leadMinutes' | 'observer' | 'placeName' | 'timeZoneId' | 'locationId'
> {
  event: ReminderEvent;
}

export type ReminderFailure = 'leadTimePassed' | 'permissionDenied' | 'notSaved';

const replaceStoredReminder = (
  services: ScheduleServices,
  id: string,
  replacement: EventReminder[],
): Promise<void> => {
  useRemindersStore.setState(({ storedReminders }) => ({
    storedReminders: [...storedReminders.filter((stored) => stored.id !== id), ...replacement],
  }));
  return reconcileReminders(services);
};

const storeReminder = async (services: ReminderServices, reminder: EventReminder): Promise<void> => {
  await services.reminderRepository.insertReminder(reminder);
  await replaceStoredReminder(services, reminder.id, [reminder]);
};

/** Resolves to the reason for which no reminder was stored, or to null. */
export const addReminder = async (
  services: ReminderServices,
  { event, ...draft }: ReminderDraft,
): Promise<ReminderFailure | null> => {
  if (computeTriggerTimeMs(event.timeMs, draft.leadMinutes) <= Date.now()) return 'leadTimePassed';
  try {
    if (!(await services.notifications?.requestPermission())) {
      useRemindersStore.setState({ scheduleStatus: 'permissionDenied' });
      return 'permissionDenied';
    }
    await storeReminder(services, {
      ...draft,
      id: services.createUuid(),
      notificationId: services.createUuid(),
      eventType: EVENT_TYPES[event.kind],
      eventKind: event.kind,
      eventTime: new Date(event.timeMs).toISOString(),
      // Deleting a location must not cancel a reminder for the full moon.
      locationId: isLocalEvent(event.kind) ? draft.locationId : null,
    });
  } catch {
    return 'notSaved';
  }
  showToast(
    useRemindersStore.getState().scheduleStatus === 'failed'
      ? {
          kind: 'error',
          title: t('reminders.status.failed.title'),
          message: t('reminders.status.failed.message'),
        }
      : { kind: 'success', title: t('reminders.added') },
  );
  return null;
};

const reportWriteFailure = (): void =>
  showToast({
    kind: 'error',
    title: t('common.failure.saveTitle'),
    message: t('reminders.failure.notSaved'),
  });

/** Cancels the reminder and offers undo. */
export const cancelReminder = async (services: ReminderServices, reminder: EventReminder): Promise<void> => {
  try {
    await services.reminderRepository.deleteReminder(reminder.id);
  } catch {
    reportWriteFailure();
    return;
  }
  await replaceStoredReminder(services, reminder.id, []);
  showToast({
    kind: 'info',
    title: t('reminders.canceled'),
    action: {
      label: t('common.undo'),
      onPress: () => void storeReminder(services, reminder).catch(reportWriteFailure),
    },
  });
};
