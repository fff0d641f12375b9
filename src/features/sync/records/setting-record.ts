import { z } from '@media-control/tree-shaken/zod';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { readDeviceValue, writeDeviceValue } from '@/database/repositories/device-value-repository';
import { deviceValues } from '@/database/schema/device-values';
import { DEFAULT_SETTINGS, type Settings } from '@/database/settings';

import type { RecordContext, RecordStorage } from './record-kind';

type DeviceSetting =
  | 'activeProfileId'
  | 'cornerButton'
  | 'isAppLockEnabled'
  | 'isCrashReportingEnabled'
  | 'terminalFontSize'
  | 'isCommandDrawerExpanded';

const layoutSchema = z.array(z.object({ id: z.string(), isVisible: z.boolean() }));

const syncedSettingsSchema = z.strictObject({
  theme: z.enum(['system', 'light', 'dark', 'black']),
  accent: z.enum(['blue', 'indigo', 'purple', 'pink', 'red', 'orange', 'gold', 'green', 'teal', 'graphite']),
  locale: z.enum(['system', 'en', 'fr', 'es', 'de']),
  tabLayout: layoutSchema,
  shortcutLayout: layoutSchema,
  homeRowLayout: layoutSchema,
  librarySortOrder: z.enum(['recentlyAdded', 'name', 'year', 'rating', 'size']),
  hiddenCalendarKinds: z.array(z.enum(['episode', 'cinema', 'digital', 'disc', 'album'])),
  lastAddOptions: z.record(z.string(), z.object({ rootFolderPath: z.string(), qualityProfileId: z.int() })),
}) satisfies z.ZodType<Omit<Settings, DeviceSetting>>;

const SETTING_NAMES = syncedSettingsSchema.keyof().options;

/** Each setting is a record of its own, such as `{ theme: 'dark' }`, so that edits of different settings merge. */
export const settingSchema = syncedSettingsSchema.partial().refine((setting) => Object.keys(setting).length === 1);

type Setting = z.infer<typeof settingSchema>;

async function writeSetting(
  { runtime, transaction, runAfterCommit }: RecordContext,
  setting: Partial<Settings>,
): Promise<void> {
  await writeDeviceValue(transaction, 'settings', { ...(await readDeviceValue(transaction, 'settings')), ...setting });
  runAfterCommit(() => runtime.store.setState(({ settings }) => ({ settings: { ...settings, ...setting } })));
}

/** A setting that has its default value has no record, so a default never overrides a choice made elsewhere. */
export const settingStorage: RecordStorage<Setting> = {
  table: deviceValues,
  getId: (setting) => Object.keys(setting).join(),
  async listValues({ transaction }) {
    const settings = { ...DEFAULT_SETTINGS, ...(await readDeviceValue(transaction, 'settings')) };
    const changedNames = SETTING_NAMES.filter((name) => !isEqual(settings[name], DEFAULT_SETTINGS[name]));
    return changedNames.map((name) => pick(settings, [name]));
  },
  writeValue: writeSetting,
  deleteValue(context, setting) {
    const names = SETTING_NAMES.filter((name) => name in setting);
    return writeSetting(context, pick(DEFAULT_SETTINGS, names));
  },
};
