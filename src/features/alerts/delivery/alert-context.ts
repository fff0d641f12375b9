import type { Runtime } from '@/connections/runtime';
import type { AlertPreferences } from '@/database/schema/alerts';
import type { Service } from '@/database/schema/services';
import type { I18n } from '@/i18n/create-i18n';

/** `services` are those of the profile of `preferences`, also after the user has switched to another profile. */
export interface AlertContext {
  runtime: Runtime;
  i18n: I18n;
  preferences: AlertPreferences;
  services: Service[];
}
