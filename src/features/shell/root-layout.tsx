import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { AlertMonitor } from '@/features/alerts/alert-monitor';
import { AppLock } from '@/features/app-lock/app-lock';
import { useDoctorMonitor } from '@/features/doctor/findings/use-doctor-monitor';
import { useSyncMonitor } from '@/features/sync/use-sync-monitor';
import { Toaster } from '@/ui/components/feedback/toaster';
import { useNavigationViews } from '@/ui/navigation/navigation-views';

import { createNavigationTheme } from './navigation-theme';
import { RootNavigator } from './root-navigator';
import { ScreenBreadcrumbs } from './screen-breadcrumbs';

export function RootLayout(): ReactNode {
  const { theme } = useUnistyles();
  const { WindowFrame } = useNavigationViews();
  useDoctorMonitor();
  useSyncMonitor();

  return (
    <ThemeProvider value={createNavigationTheme(theme)}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <WindowFrame>
        <AlertMonitor>
          <RootNavigator />
        </AlertMonitor>
        <AppLock>
          <Toaster />
        </AppLock>
        <ScreenBreadcrumbs />
      </WindowFrame>
    </ThemeProvider>
  );
}
