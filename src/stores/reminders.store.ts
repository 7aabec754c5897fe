import { create } from 'zustand';

import type { EventReminder, ResolvedReminder } from '@/domain/reminders/reminder';

export interface RemindersState {
  storedReminders: EventReminder[];
  /** The stored reminders whose location exists, by event time. */
  reminders: ResolvedReminder[];
  /** The result of the last reconciliation with the system's schedule. */
  scheduleStatus: 'scheduled' | 'permissionDenied' | 'failed';
}

export const useRemindersStore = create<RemindersState>(() => ({
  storedReminders: [],
  reminders: [],
  scheduleStatus: 'scheduled',
}));
