import type { EventReminder } from '@/domain/reminders/reminder';
import type { Observer } from '@/domain/types';

import type { Database } from './database';

export interface ReminderRepository {
  listReminders: () => Promise<EventReminder[]>;
  insertReminder: (reminder: EventReminder) => Promise<void>;
  deleteReminder: (id: string) => Promise<void>;
  deleteRemindersBefore: (eventTime: string) => Promise<void>;
}

type ReminderRow = Omit<EventReminder, 'observer'> & { observerJson: string };

export const createReminderRepository = (database: Database): ReminderRepository => ({
  listReminders: async () => {
    const rows = await database.query<ReminderRow>(
      `SELECT id, event_type AS eventType, event_kind AS eventKind, event_time AS eventTime,
        location_id AS locationId, lead_minutes AS leadMinutes, notification_id AS notificationId,
        observer_json AS observerJson, place_name AS placeName, time_zone_id AS timeZoneId
      FROM reminders`,
    );
    return rows.map(({ observerJson, ...row }) => ({
      ...row,
      observer: JSON.parse(observerJson) as Observer,
    }));
  },
  insertReminder: (reminder) =>
    database.execute('INSERT OR REPLACE INTO reminders VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', [
      reminder.id,
      reminder.eventType,
      reminder.eventKind,
      reminder.eventTime,
      reminder.locationId,
      reminder.leadMinutes,
      reminder.notificationId,
      JSON.stringify(reminder.observer),
      reminder.placeName,
      reminder.timeZoneId,
    ]),
  deleteReminder: (id) => database.execute('DELETE FROM reminders WHERE id = ?', [id]),
  deleteRemindersBefore: (eventTime) =>
    database.execute('DELETE FROM reminders WHERE event_time < ?', [eventTime]),
});
