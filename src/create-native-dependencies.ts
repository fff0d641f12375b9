import type { Dependencies } from '@/dependencies';
import { createNativePlatform } from '@/platform/create-native-platform';
import { phoneViews } from '@/ui/native-views/phone-views';
import { phoneNavigationViews } from '@/ui/navigation/phone-navigation-views';

export function createNativeDependencies(): Promise<Dependencies> {
  return Promise.resolve({ ...createNativePlatform(), nativeViews: phoneViews, navigationViews: phoneNavigationViews });
}
