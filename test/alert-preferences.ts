import { invariant } from 'es-toolkit/util/invariant';

import { FIRST_PROFILE_ID } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { DEFAULT_ALERT_PREFERENCES, writeAlertPreferences } from '@/database/repositories/alert-settings-repository';
import type { AlertPreferences } from '@/database/schema/alerts';
import type { AlertContext } from '@/features/alerts/delivery/alert-context';
import type { AlertFormOutput } from '@/features/alerts/settings/alert-form';
import { saveAlertPreferences } from '@/features/alerts/settings/save-preferences';
import type { Platform } from '@/platform/platform';
import { createTestI18n } from '@test/create-test-i18n';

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

/** Turns alerts through ntfy on for the first profile, as the form does. */
export function saveNtfyPreferences(runtime: Runtime, overrides: Partial<AlertFormOutput> = {}) {
  return saveAlertPreferences(runtime, FIRST_PROFILE_ID, {
    ...DEFAULT_ALERT_PREFERENCES,
    transport: 'ntfy',
    ntfyUrl: 'http://ntfy.local',
    ntfyTopic: 'my-topic',
    ntfyToken: 'ntfy-token',
    ...overrides,
  });
}

/** The context of the first profile, with alerts through the relay. */
export function createAlertContext(runtime: Runtime): AlertContext {
  return {
    runtime,
    i18n: createTestI18n(),
    preferences: { ...DEFAULT_ALERT_PREFERENCES, profileId: FIRST_PROFILE_ID, transport: 'relay' },
    services: runtime.store.getState().services,
  };
}
