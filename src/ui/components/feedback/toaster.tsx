import type { ReactNode } from 'react';
import { Toaster as SonnerToaster } from 'sonner-native';

/** Shows the latest toast of `showToast`. Mount it once, after the navigator. */
export function Toaster(): ReactNode {
  return <SonnerToaster position="top-center" visibleToasts={1} />;
}
