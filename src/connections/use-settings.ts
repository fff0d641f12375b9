import { writeDeviceValue } from '@/database/repositories/device-value-repository';
import type { Settings } from '@/database/settings';

import { useRuntime, useRuntimeState } from './runtime-context';

export type SettingsChanges = Partial<Omit<Settings, 'activeProfileId'>>;

export function useSettings(): Settings {
  return useRuntimeState(({ settings }) => settings);
}

export function useUpdateSettings(): (changes: SettingsChanges) => Promise<void> {
  const { database, store } = useRuntime();
  return (changes) => {
    store.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
    return writeDeviceValue(database, 'settings', store.getState().settings);
  };
}
