import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '../theme/tokens';
import { useIsWide } from '../theme/use-is-wide';
import { useContentWidthStyle } from './use-screen-scroll-props';

interface FormScreenProps {
  /** The form's buttons. They stay at the bottom of the screen, and above the keyboard on a phone. */
  footer: ReactNode;
  /** The width of the fields. The footer keeps the readable width. */
  width?: 'readable' | 'full';
  children: ReactNode;
}

/** The body of a screen with text fields. It scrolls the focused field clear of the keyboard and the footer. */
export function FormScreen({ footer, width = 'readable', children }: FormScreenProps): ReactNode {
  const widthStyle = useContentWidthStyle(width);
  const footerWidthStyle = useContentWidthStyle('readable');
  const isWide = useIsWide();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        contentInsetAdjustmentBehavior="automatic"
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.fields, widthStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {/* A modal on a wide window ends above the window's bottom edge, so the keyboard's height is not its offset. */}
      <KeyboardStickyView
        enabled={!isWide}
        offset={{ opened: paddingBottom - spacing.md }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <View style={[styles.footer, footerWidthStyle, { paddingBottom }]}>{footer}</View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  fields: { gap: theme.spacing.md, paddingTop: theme.spacing.sm, paddingBottom: theme.spacing.xl },
  footer: { gap: theme.spacing.md, paddingTop: theme.spacing.md, backgroundColor: theme.colors.background },
}));
