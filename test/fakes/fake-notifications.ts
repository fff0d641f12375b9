import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/platform/notifications/notifications';

export interface FakeNotifications extends Notifications {
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
  tapNotification: (notification: LocalNotification) => void;
}

export function createFakeNotifications(permission: NotificationPermission = 'granted'): FakeNotifications {
  const shown: LocalNotification[] = [];
  const scheduled: ScheduledNotification[] = [];
  const tapListeners = new Set<(path: string) => void>();

  return {
    shown,
    scheduled,
    tapNotification: ({ path }) => tapListeners.forEach((listener) => listener(path)),
    getPermission: async () => permission,
    requestPermission: async () => permission,
    setChannelName: () => Promise.resolve(),
    showNotification: async (notification) => void shown.push(notification),
    replaceScheduledNotifications: async (notifications) => void scheduled.splice(0, Infinity, ...notifications),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
