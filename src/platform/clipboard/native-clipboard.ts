import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './clipboard';

export const nativeClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    // An invite code or terminal output can hold a secret, which Android would show in its clipboard preview.
    await setStringAsync(text, { android: { isSensitive: true } });
  },
};
