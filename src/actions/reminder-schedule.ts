import { planSchedule } from '@/domain/reminders/plan-schedule';
import { resolveReminder } from '@/domain/reminders/resolve-reminder';
import { DAY_MS } from '@/domain/time/durations';
import { createReminderNotification } from '@/helpers/describe-reminder';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { useLocationsStore } from '@/stores/locations.store';
import { type RemindersState, useRemindersStore } from '@/stores/reminders.store';
import { useSettingsStore } from '@/stores/settings.store';

export type ScheduleServices = Pick<Services, 'notifications' | 'device'>;

/** A moved location can delay its event by up to this long. */
const RETENTION_MS = 2 * DAY_MS;

let queueTail: Promise<void> = Promise.resolve();

const applySchedule = async ({
  notifications,
  device,
}: ScheduleServices): Promise<RemindersState['scheduleStatus']> => {
  if (!notifications) return 'scheduled';
  const isAllowed = await notifications.hasPermission();
  const pending = await notifications.listPending();
  const expected = useRemindersStore
    .getState()
    .reminders.filter(({ occurs }) => occurs)
    .map((reminder) => createReminderNotification(reminder, device.uses24HourClock));
  const { idsToCancel, notificationsToSchedule } = planSchedule(expected, pending, Date.now());

  await Promise.all(idsToCancel.map((id) => notifications.cancel(id)));
  if (!isAllowed) return 'permissionDenied';
  await Promise.all(notificationsToSchedule.map((notification) => notifications.schedule(notification)));
  return 'scheduled';
};

/** Applies the current locations and settings to the reminders, then updates the system's schedule. Runs are serialized. */
export const reconcileReminders = (services: ScheduleServices): Promise<void> => {
  const { locations } = useLocationsStore.getState();
  const { observerHeightM, refraction } = useSettingsStore.getState();
  useRemindersStore.setState(({ storedReminders }) => ({
    reminders: storedReminders
      .flatMap(
        (stored) =>
          resolveReminder(stored, locations, { heightAboveGroundM: observerHeightM, refraction }) ?? [],
      )
      .sort((a, b) => a.timeMs - b.timeMs || b.stored.leadMinutes - a.stored.leadMinutes),
  }));
  queueTail = queueTail
    .then(() => applySchedule(services))
    .then(
      (scheduleStatus) => useRemindersStore.setState({ scheduleStatus }),
      () => useRemindersStore.setState({ scheduleStatus: 'failed' }),
    );
  return queueTail;
};

export const startReminders = async (
  services: ScheduleServices & Pick<Services, 'reminderRepository'>,
): Promise<Unsubscribe> => {
  const { reminderRepository, device } = services;
  // On a full disk the app still starts, and the next launch deletes these.
  await Promise.allSettled([
    reminderRepository.deleteRemindersBefore(new Date(Date.now() - RETENTION_MS).toISOString()),
  ]);
  useRemindersStore.setState({ storedReminders: await reminderRepository.listReminders() });

  const requestReconciliation = (): void => void reconcileReminders(services);
  requestReconciliation();
  const subscriptions = [
    device.subscribeToForeground((isForeground) => {
      if (isForeground) requestReconciliation();
    }),
    useLocationsStore.subscribe((state, previous) => {
      if (state.locations !== previous.locations) requestReconciliation();
    }),
    useSettingsStore.subscribe((state, previous) => {
      if (state.observerHeightM !== previous.observerHeightM || state.refraction !== previous.refraction)
        requestReconciliation();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
};
