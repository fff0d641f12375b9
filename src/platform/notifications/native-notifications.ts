import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationPermission, Notifications } from './notifications';

const channelId = 'alerts';

// Decides how a notification that arrives in the foreground is presented.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

// From Android 13, `status` is `denied` even before the first request.
function mapPermission({ granted, canAskAgain }: NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleNotification(
  { id, title, body, path }: LocalNotification,
  trigger: NotificationTriggerInput,
): Promise<void> {
  await scheduleNotificationAsync({ identifier: id, content: { title, body, sound: true, data: { path } }, trigger });
}

export const nativeNotifications: Notifications = {
  getPermission: async () => mapPermission(await getPermissionsAsync()),

  requestPermission: async () => mapPermission(await requestPermissionsAsync()),

  async setChannelName(name) {
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.HIGH });
    }
  },

  showNotification: (notification) => scheduleNotification(notification, { channelId }),

  async replaceScheduledNotifications(notifications) {
    await cancelAllScheduledNotificationsAsync();
    for (const { showAtMs, ...notification } of notifications) {
      await scheduleNotification(notification, { type: SchedulableTriggerInputTypes.DATE, date: showAtMs, channelId });
    }
  },

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path === 'string') {
        clearLastNotificationResponse();
        listener(path);
      }
    }

    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
