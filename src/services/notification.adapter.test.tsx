import * as Notifications from 'expo-notifications';

import { createNotificationService } from './notification.adapter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOTIFICATION = {
  id: 'a',
  triggerTimeMs: 1_800_000_000_000,
  title: 'Sunrise now',
  body: 'London',
  path: '/plan?lat=1&lon=2',
};

beforeEach(() => jest.clearAllMocks());

it('creates the channel before it asks for permission', async () => {
  await createNotificationService().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules a date trigger on the reminders channel', async () => {
  await createNotificationService().schedule(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    type: 'date',
    date: NOTIFICATION.triggerTimeMs,
    channelId: 'reminders',
  });
});

it('reads back the notification that it scheduled', async () => {
  const service = createNotificationService();
  await service.schedule(NOTIFICATION);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
    Notifications.scheduleNotificationAsync.mock.calls[0],
  );

  expect(await service.listPending()).toEqual([NOTIFICATION]);
});

it('reports and clears the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: NOTIFICATION } } },
  });
  const listener = jest.fn();

  createNotificationService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.path]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
