import { type SettingsChanges, useUpdateSettings } from '@/connections/use-settings';

import { useShowStorageError } from './use-show-storage-error';

/** Returns a function that applies `changes` at once, and shows a toast if they cannot be stored. */
export function useSaveSettings(): (changes: SettingsChanges) => void {
  const updateSettings = useUpdateSettings();
  const showStorageError = useShowStorageError();

  return (changes) => void updateSettings(changes).catch(showStorageError);
}
