import type { GetMessages } from '@/i18n/define-messages';
import type { Platform } from '@/platform/platform';
import type { NativeViews } from '@/ui/native-views/native-views';
import type { NavigationViews } from '@/ui/navigation/navigation-views';

/** Everything that an entry point hands to `registerApp`. */
export interface Dependencies extends Platform {
  getMessages: GetMessages;
  nativeViews: NativeViews;
  navigationViews: NavigationViews;
}

export type CreateDependencies = () => Promise<Dependencies>;
