import { requireNativeModule } from 'expo';

import type { PinnedTls } from './pinned-tls';

/** Implemented in `modules/pinned-tls`. */
export const nativePinnedTls = requireNativeModule<PinnedTls>('PinnedTls');
