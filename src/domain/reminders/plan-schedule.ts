export interface LocalNotification {
  id: string;
  triggerTimeMs: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduleChanges {
  idsToCancel: string[];
  notificationsToSchedule: LocalNotification[];
}

/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_COUNT = 60;

const FIELDS = ['id', 'triggerTimeMs', 'title', 'body', 'path'] as const;

const includesNotification = (list: LocalNotification[], notification: LocalNotification): boolean =>
  list.some((other) => FIELDS.every((field) => other[field] === notification[field]));

/** Returns the changes that make `pending` hold the earliest MAX_SCHEDULED_COUNT future items of `expected`. */
export const planSchedule = (
  expected: LocalNotification[],
  pending: LocalNotification[],
  nowMs: number,
): ScheduleChanges => {
  const nearest = expected
    .filter(({ triggerTimeMs }) => triggerTimeMs > nowMs)
    .sort((a, b) => a.triggerTimeMs - b.triggerTimeMs)
    .slice(0, MAX_SCHEDULED_COUNT);
  // Android can deliver late, so a notification that is due and still pending is kept.
  const retained = [...expected.filter(({ triggerTimeMs }) => triggerTimeMs <= nowMs), ...nearest];
  return {
    idsToCancel: pending
      .filter((notification) => !includesNotification(retained, notification))
      .map(({ id }) => id),
    notificationsToSchedule: nearest.filter((notification) => !includesNotification(pending, notification)),
  };
};
