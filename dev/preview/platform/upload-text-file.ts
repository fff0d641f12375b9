import { getDocumentAsync } from 'expo-document-picker';

import type { PickTextFile } from '@/platform/file-picker/pick-text-file';

export const uploadTextFile: PickTextFile = async ({ maxSizeBytes }) => {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  if (!file) {
    return { status: 'cancelled' };
  }
  return file.size > maxSizeBytes ? { status: 'tooLarge' } : { status: 'picked', text: await file.text() };
};
