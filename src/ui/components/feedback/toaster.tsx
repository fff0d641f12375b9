import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { Toaster as SonnerToaster } from 'sonner-native';

import { IconTile } from '../status/icon-tile';

const MAX_TOAST_WIDTH = 440;

/** Shows the toasts of `showToast`. Mount it once, after the navigator. */
export function Toaster(): ReactNode {
  const { colors, isDark, radii, sizes, spacing, typography } = useUnistyles().theme;
  const windowWidth = useWindowDimensions().width;

  return (
    <SonnerToaster
      theme={isDark ? 'dark' : 'light'}
      position="top-center"
      icons={{
        success: <IconTile icon={Check} tone="success" />,
        error: <IconTile icon={CircleAlert} tone="danger" />,
        warning: <IconTile icon={TriangleAlert} tone="warning" />,
        info: <IconTile icon={Info} tone="accent" />,
      }}
      toastOptions={{
        style: {
          alignSelf: 'center',
          width: Math.min(windowWidth - 2 * spacing.lg, MAX_TOAST_WIDTH),
          padding: spacing.md,
          borderRadius: radii.card,
          borderWidth: 1,
          borderColor: colors.surfaceSelected,
          backgroundColor: colors.surface,
        },
        toastContentStyle: { alignItems: 'center', gap: spacing.md },
        titleStyle: { ...typography.bodyStrong, fontWeight: 'normal', color: colors.text },
        descriptionStyle: { ...typography.caption, color: colors.textSecondary },
        buttonsStyle: { marginTop: spacing.sm },
        actionButtonStyle: {
          justifyContent: 'center',
          minHeight: sizes.touchTarget,
          borderWidth: 0,
          backgroundColor: colors.surfaceRaised,
        },
        actionButtonTextStyle: { ...typography.label, fontWeight: 'normal', color: colors.text },
      }}
    />
  );
}
