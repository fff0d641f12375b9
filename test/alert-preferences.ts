import { invariant } from 'es-toolkit';

import { DEFAULT_ALERT_PREFERENCES, writeAlertPreferences } from '@/database/repositories/alert-settings-repository';
import type { AlertPreferences } from '@/database/schema/alerts';
import type { Platform } from '@/platform/platform';

import { runEarlierLaunch } from './connected-platform';
import { createFakeNotifications } from './fakes/fake-notifications';

/** Turns alerts through the relay on for the active profile, and returns the device's notifications. */
export async function enableAlerts(platform: Platform, overrides: Partial<AlertPreferences> = {}) {
  await runEarlierLaunch(platform, ({ database, store }) => {
    const profileId = store.getState().activeProfile?.id;
    invariant(profileId, 'enableAlerts requires an active profile');
    return writeAlertPreferences(database, {
      ...DEFAULT_ALERT_PREFERENCES,
      profileId,
      transport: 'relay',
      ...overrides,
    });
  });
  const notifications = createFakeNotifications();
  platform.notifications = notifications;
  return notifications;
}
