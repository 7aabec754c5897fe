import { useShallow } from 'zustand/react/shallow';

import type { ReminderEvent, ResolvedReminder } from '@/domain/reminders/reminder';
import { isReminderForEvent } from '@/domain/reminders/resolve-reminder';
import { usePinStore } from '@/stores/pin.store';
import { useRemindersStore } from '@/stores/reminders.store';

/** Returns the reminders that are set for `event` at the pin. */
export const useEventReminders = (event: ReminderEvent): ResolvedReminder[] => {
  const reminders = useRemindersStore((state) => state.reminders);
  return usePinStore(
    useShallow(({ primary }) => reminders.filter((reminder) => isReminderForEvent(reminder, event, primary))),
  );
};
