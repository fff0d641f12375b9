import { Image } from 'expo-image';

import { cachedImageKeys } from './cached-image-keys';

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  cachedImageKeys.clear();
}
