import { Platform } from 'react-native';

import type { Dependencies } from '@/dependencies';
import { createNativePlatform } from '@/platform/create-native-platform';
import { AuthenticatedImage } from '@/platform/image-cache/authenticated-image';
import { phoneViews } from '@/ui/native-views/phone-views';
import { phoneNavigationViews } from '@/ui/navigation/phone-navigation-views';

export function createNativeDependencies(): Promise<Dependencies> {
  // On Android, modules/android-setup keeps an image's headers from following a redirect.
  const nativeViews = Platform.OS === 'ios' ? { ...phoneViews, Image: AuthenticatedImage } : phoneViews;
  return Promise.resolve({ ...createNativePlatform(), nativeViews, navigationViews: phoneNavigationViews });
}
