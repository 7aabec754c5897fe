import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { t } from '@/i18n';

import type { NotificationService } from './notification.service';

const CHANNEL_ID = 'reminders';

/** Android 14 denies SCHEDULE_EXACT_ALARM by default. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

/** The platforms report a trigger in different forms, so its time is also kept in the data. */
const dataSchema = z
  .object({ path: z.string(), triggerTimeMs: z.number() })
  .catch({ path: '/', triggerTimeMs: 0 });

const listPending: NotificationService['listPending'] = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...dataSchema.parse(content.data),
  }));

const schedule: NotificationService['schedule'] = async ({ id, title, body, path, triggerTimeMs }) => {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path, triggerTimeMs } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerTimeMs,
      channelId: CHANNEL_ID,
    },
  });
};

const requestExactAlarms = async (): Promise<void> => {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
  // An alarm stays inexact until it is set again.
  const upcoming = (await listPending()).filter(({ triggerTimeMs }) => triggerTimeMs > Date.now());
  await Promise.all(upcoming.map(schedule));
};

export const createNotificationService = (): NotificationService | null => {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  const isExactAlarmOptIn = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  return {
    requestExactAlarms: isExactAlarmOptIn ? requestExactAlarms : null,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission: async () => {
      // Android 13 shows its prompt only after a channel exists. iOS ignores this call.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: t('reminders.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    listPending,
    schedule,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps: (listener) => {
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(dataSchema.parse(notification.request.content.data).path);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};
