import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notification.adapter';

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config') }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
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

describe('exact alarms', () => {
  const createAndroidService = (apiLevel) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return createNotificationService();
  };

  afterEach(() => jest.restoreAllMocks());

  it('need no consent on Android 13', () => {
    expect(createAndroidService(33).requestExactAlarms).toBeNull();
  });

  it("are requested on this app's settings page on Android 14", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);

    await createAndroidService(34).requestExactAlarms();

    expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
      data: 'package:app.ridgelight',
    });
  });

  it('replace the alarms of upcoming notifications', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'overdue', content: { data: { path: '/', triggerTimeMs: Date.now() - 60_000 } } },
      { identifier: 'upcoming', content: { data: { path: '/', triggerTimeMs: Date.now() + 60_000 } } },
    ]);

    await createAndroidService(34).requestExactAlarms();

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: 'upcoming' }]]);
  });
});
