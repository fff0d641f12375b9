import type { LocalNotification, NotificationPermission, Notifications } from '@/platform/notifications/notifications';
import { showToast } from '@/ui/components/feedback/show-toast';

/** Shows each notification as a toast. `?notifications=denied` in the preview's address refuses the permission. */
export function createPreviewNotifications(): Notifications {
  const isDenied = new URLSearchParams(location.search).get('notifications') === 'denied';
  const permission: NotificationPermission = isDenied ? 'denied' : 'granted';
  const tapListeners = new Set<(path: string) => void>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  function showNotification({ title, body, path }: LocalNotification): void {
    const action = { label: 'Open', onPress: () => tapListeners.forEach((listener) => listener(path)) };
    showToast({ kind: 'info', title, message: body, action });
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    setChannelName: () => Promise.resolve(),
    showNotification: async (notification) => showNotification(notification),
    async replaceScheduledNotifications(notifications) {
      timers.forEach(clearTimeout);
      timers = notifications.map((item) => setTimeout(() => showNotification(item), item.showAtMs - Date.now()));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
