import { useIsFocused, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useTopToastPosition } from '../components/feedback/toast-position';
import { SheetHeader, type SheetHeaderProps } from '../components/layout/sheet-header';
import { spacing } from '../theme/tokens';
import { useIsWide } from '../theme/use-is-wide';

// The height of a form sheet on the smallest iPad.
const MAX_WIDE_SHEET_HEIGHT = 620;
// The height of a one-line toast and a gap below it.
const TOAST_CLEARANCE = 64;

interface SheetProps extends Omit<SheetHeaderProps, 'onClose'> {
  /** Stays visible while the body scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function useSheetLayout(): { maxHeight: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // iOS adds the safe area below a sheet's content. Android draws the content under the navigation bar.
  const systemPadding = Platform.OS === 'ios' && !isWide ? insets.bottom : 0;
  const topMargin = isWide || keyboardHeight > 0 ? spacing.xl : TOAST_CLEARANCE;
  const availableHeight =
    useWindowDimensions().height - insets.top - topMargin - Math.max(keyboardHeight, systemPadding);

  return {
    maxHeight: isWide ? Math.min(availableHeight, MAX_WIDE_SHEET_HEIGHT) : availableHeight,
    paddingBottom: Math.max(insets.bottom, spacing.lg) - systemPadding,
  };
}

/** The content of a form sheet. It grows with `children` up to the height of the window, then scrolls. */
export function Sheet({ footer, children, ...headerProps }: SheetProps): ReactNode {
  const router = useRouter();
  const layout = useSheetLayout();
  const isWide = useIsWide();
  useTopToastPosition(useIsFocused());

  // On iOS, react-native-screens stretches a scroll view over the footer if it is a child of the sheet or on its
  // first-child path. The two views that may not collapse keep it off both.
  return (
    <View collapsable={false} style={layout}>
      <View collapsable={false} style={styles.header}>
        <SheetHeader {...headerProps} onClose={() => router.back()} />
      </View>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={styles.body}>{children}</View>
      </ScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      {!isWide && <View style={styles.grabber} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Android's sheet has no grabber of its own.
  grabber: {
    position: 'absolute',
    top: theme.spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.textSecondary,
    opacity: theme.opacities.disabled,
  },
  header: {
    paddingTop: { compact: theme.spacing.xl, wide: theme.spacing.lg },
    paddingBottom: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
  },
  body: {
    gap: theme.spacing.md,
    paddingTop: theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
  footer: { gap: theme.spacing.md, paddingTop: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
}));
