import { usePathname } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { AppIconImage } from '@/features/appearance/app-icon-image';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';
import { WindowOverlay } from '@/ui/navigation/window-overlay';

import { useAppLock } from './use-app-lock';

function LockScreen({ onUnlock }: { onUnlock?: () => void }): ReactNode {
  const { formatMessage } = useI18n();
  const { appIcons } = useRuntime().platform;

  return (
    <View style={styles.screen}>
      <AppIconImage name={appIcons.getIconName()} size={72} />
      <Text role="heading" variant="heading" align="center">
        {formatMessage('appLock.locked')}
      </Text>
      <View style={styles.action}>
        {onUnlock && <Button icon={LockOpen} label={formatMessage('appLock.unlock')} onPress={onUnlock} />}
      </View>
    </View>
  );
}

/** Covers the window while the app is locked. `children` are overlays, which iOS would draw above the cover. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const { isCovered, canRetry, requestUnlock } = useAppLock();
  const isInForeground = useRuntimeState((state) => state.isInForeground);
  const isPlayerOpen = usePathname() === '/player';
  // Android's picture-in-picture window is the app's own window, so a cover would hide the video.
  const mayBeInPictureInPicture = Platform.OS === 'android' && isPlayerOpen && !isInForeground;

  if (!isCovered || mayBeInPictureInPicture) {
    return children;
  }
  return (
    <WindowOverlay onBackPress={() => BackHandler.exitApp()}>
      <LockScreen onUnlock={canRetry ? requestUnlock : undefined} />
    </WindowOverlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xl,
    padding: theme.spacing.xl,
    backgroundColor: theme.colors.background,
  },
  action: { minWidth: 200, minHeight: theme.sizes.button },
}));
