import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareTextFile } from './share-text-file';

/** The file stays in the cache directory, because on Android the target reads it after the sheet has closed. */
export const nativeShareTextFile: ShareTextFile = async ({ fileName, mimeType, text }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
};
