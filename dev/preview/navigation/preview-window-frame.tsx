import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useIsWide } from '@/ui/theme/use-is-wide';

import { PreviewDialogHost } from '../views/preview-dialog';

const PHONE_INSETS: EdgeInsets = { top: 54, bottom: 34, left: 0, right: 0 };
const WIDE_INSETS: EdgeInsets = { top: 0, bottom: 0, left: 0, right: 0 };

// A phone has no permanent scroll bars, and no ring around the focused text field.
const PHONE_LIKE_CSS = '* { scrollbar-width: none } input, textarea { outline: none }';

// A phone keeps the layout of a covered screen. The browser's stack sets `display: none`, under which FlashList
// measures every row as 0 high, and then renders all rows and loads all pages to fill its viewport.
const COVERED_SCREEN_CSS = '#root div[inert][style*="display: none"] { display: flex !important; visibility: hidden }';

export function PreviewWindowFrame({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaInsetsContext value={isWide || width > height ? WIDE_INSETS : PHONE_INSETS}>
      <style>{PHONE_LIKE_CSS}</style>
      <style>{COVERED_SCREEN_CSS}</style>
      {children}
      <PreviewDialogHost />
    </SafeAreaInsetsContext>
  );
}
