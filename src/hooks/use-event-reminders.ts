import { useShallow } from 'zustand/react/shallow';

import type { ReminderEvent, ResolvedReminder } from '@/domain/reminders/reminder';
import { isReminderForEvent } from '@/domain/reminders/resolve-reminder';
import { usePinStore } from '@/stores/pin.store';
import { useRemindersStore } from '@/stores/reminders.store';

/** Returns the reminders that are set for any of `events` at the pin. */
export const useEventReminders = (...events: ReminderEvent[]): ResolvedReminder[] => {
  const reminders = useRemindersStore((state) => state.reminders);
  return usePinStore(
    useShallow(({ primary }) =>
      reminders.filter((reminder) => events.some((event) => isReminderForEvent(reminder, event, primary))),
    ),
  );
};
