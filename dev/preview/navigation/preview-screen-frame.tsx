import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ScreenFrameProps } from '@/ui/navigation/navigation-views';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { PreviewHeader } from './preview-header';

/** Dims the whole window, sidebar included, and dismisses the screen on a press outside `children`. */
function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const router = useRouter();

  return (
    <View style={styles.window}>
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={() => router.back()} />
      {children}
    </View>
  );
}

/** Draws a stack screen as a phone does: with its header, and as a modal or a sheet if `options` say so. */
export function PreviewScreenFrame({ options, children }: ScreenFrameProps): ReactNode {
  const isWide = useIsWide();
  const screen = (
    <>
      {options.headerShown !== false && <PreviewHeader options={options} />}
      {children}
    </>
  );

  if (options.presentation === undefined || options.presentation === 'fullScreenModal') {
    return screen;
  }
  const sheetStyle = isWide ? styles.dialog : styles.bottomSheet;
  const modalStyle = isWide ? [styles.dialog, styles.tallDialog] : styles.fullScreen;
  return (
    <Backdrop>
      <View role="dialog" style={[styles.surface, options.sheetAllowedDetents === undefined ? modalStyle : sheetStyle]}>
        {screen}
      </View>
    </Backdrop>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: {
    alignItems: 'center',
    justifyContent: { compact: 'flex-end', wide: 'center' },
    _web: { position: 'fixed', inset: 0 },
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.overlay, cursor: 'auto' },
  surface: {
    width: '100%',
    overflow: 'hidden',
    borderColor: theme.colors.separator,
    backgroundColor: theme.colors.background,
  },
  fullScreen: { flex: 1 },
  bottomSheet: { borderTopWidth: 1, borderTopLeftRadius: theme.radii.sheet, borderTopRightRadius: theme.radii.sheet },
  dialog: { maxWidth: 560, borderWidth: 1, borderRadius: theme.radii.sheet },
  tallDialog: { height: '90%' },
}));
