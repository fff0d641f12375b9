import type { Platform } from '@/platform/platform';
import type { NativeViews } from '@/ui/native-views/native-views';

/** Everything that an entry point hands to `registerApp`. */
export interface Dependencies extends Platform {
  nativeViews: NativeViews;
}
