import { Platform } from 'react-native';

import type { Dependencies } from '@/dependencies';
import { loadMessageAssets } from '@/i18n/load-message-assets';
import { createNativePlatform } from '@/platform/create-native-platform';
import { AuthenticatedImage } from '@/platform/image-cache/authenticated-image';
import { phoneViews } from '@/ui/native-views/phone-views';
import { phoneNavigationViews } from '@/ui/navigation/phone-navigation-views';

export async function createNativeDependencies(): Promise<Dependencies> {
  const getMessages = await loadMessageAssets();
  // On Android, modules/android-setup keeps an image's headers from following a redirect.
  const nativeViews = Platform.OS === 'ios' ? { ...phoneViews, Image: AuthenticatedImage } : phoneViews;
  return { ...createNativePlatform(), getMessages, nativeViews, navigationViews: phoneNavigationViews };
}
