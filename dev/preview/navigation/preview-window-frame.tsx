import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useIsWide } from '@/ui/theme/use-is-wide';

import { PreviewDialogHost } from '../views/preview-dialog';

const PHONE_INSETS: EdgeInsets = { top: 54, bottom: 34, left: 0, right: 0 };
const WIDE_INSETS: EdgeInsets = { top: 0, bottom: 0, left: 0, right: 0 };

// A phone has no permanent scroll bars, and no ring around the focused text field.
const PHONE_LIKE_CSS = '* { scrollbar-width: none } input, textarea { outline: none }';

export function PreviewWindowFrame({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaInsetsContext value={isWide || width > height ? WIDE_INSETS : PHONE_INSETS}>
      <style>{PHONE_LIKE_CSS}</style>
      {children}
      <PreviewDialogHost />
    </SafeAreaInsetsContext>
  );
}
