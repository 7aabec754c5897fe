import { findEclipseAtTime } from '@/domain/eclipse/catalog';
import { createPlanPath } from '@/domain/plan-link';
import type { LocalNotification } from '@/domain/reminders/plan-schedule';
import {
  computeTriggerTimeMs,
  EVENT_TYPES,
  type ReminderEvent,
  type ResolvedReminder,
} from '@/domain/reminders/reminder';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { t } from '@/i18n';

import { createTimeFormatter, formatDuration, formatUtcOffset } from './format-time';

export const describeEvent = ({ kind, timeMs }: ReminderEvent): string => {
  const eclipse = EVENT_TYPES[kind] === 'eclipse' && findEclipseAtTime(timeMs);
  return t(eclipse ? `eclipse.title.${eclipse.type}` : `events.kind.${kind}`);
};

/** Like describeEvent, and names the instant of an eclipse: "Total solar eclipse starts". */
export const describeEventInstant = (event: ReminderEvent): string => {
  const { kind } = event;
  const name = describeEvent(event);
  return kind === 'eclipse' || kind === 'eclipseStart' ? t(`reminders.instant.${kind}`, { name }) : name;
};

const formatLead = (leadMinutes: number): string => {
  const leadMs = leadMinutes * MINUTE_MS;
  return leadMs < DAY_MS ? formatDuration(leadMs) : t('events.days', { count: leadMs / DAY_MS });
};

/** "30 min before". */
export const describeLead = (leadMinutes: number): string =>
  leadMinutes === 0 ? t('reminders.atEventTime') : t('reminders.before', { lead: formatLead(leadMinutes) });

/** "Sun 18 Jul 2027 · 16:45 UTC+1" in the zone of the reminder's own place, and that place on a second line. */
export const describeTimeAndPlace = (
  { timeMs, timeZoneId, placeName }: ResolvedReminder,
  uses24HourClock: boolean,
): string => {
  const { formatDate, formatTime } = createTimeFormatter(timeZoneId, uses24HourClock);
  return `${formatDate(timeMs)} · ${formatTime(timeMs)} ${formatUtcOffset(timeMs, timeZoneId)}\n${placeName}`;
};

export const createReminderPath = ({ observer, timeMs, placeName }: ResolvedReminder): string =>
  createPlanPath({ lat: observer.lat, lon: observer.lon, timeMs, name: placeName });

export const createReminderNotification = (
  reminder: ResolvedReminder,
  uses24HourClock: boolean,
): LocalNotification => {
  const { leadMinutes, notificationId } = reminder.stored;
  return {
    id: notificationId,
    triggerTimeMs: computeTriggerTimeMs(reminder.timeMs, leadMinutes),
    title: t(leadMinutes === 0 ? 'reminders.notification.now' : 'reminders.notification.upcoming', {
      event: describeEventInstant(reminder),
      lead: formatLead(leadMinutes),
    }),
    body: describeTimeAndPlace(reminder, uses24HourClock),
    path: createReminderPath(reminder),
  };
};
