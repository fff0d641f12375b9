import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickTextFile } from './pick-text-file';

export const nativePickTextFile: PickTextFile = async ({ maxSizeBytes }) => {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) {
    return { status: 'cancelled' };
  }

  const cachedCopy = new File(assets[0].uri);
  try {
    return cachedCopy.size > maxSizeBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await cachedCopy.text() };
  } finally {
    // The file may hold a secret.
    cachedCopy.delete();
  }
};
