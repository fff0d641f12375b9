import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { AlertMonitor } from '@/features/alerts/alert-monitor';
import { AppLock } from '@/features/app-lock/app-lock';
import { useDoctorMonitor } from '@/features/doctor/findings/use-doctor-monitor';
import { useSyncMonitor } from '@/features/sync/use-sync-monitor';
import { SetIsToastAtTopContext } from '@/ui/components/feedback/toast-position';
import { Toaster } from '@/ui/components/feedback/toaster';
import { useNavigationViews } from '@/ui/navigation/navigation-views';

import { createNavigationTheme } from './navigation-theme';
import { RootNavigator } from './root-navigator';
import { ScreenBreadcrumbs } from './screen-breadcrumbs';

export function RootLayout(): ReactNode {
  const { theme } = useUnistyles();
  const { WindowFrame } = useNavigationViews();
  const [isToastAtTop, setIsToastAtTop] = useState(false);
  useDoctorMonitor();
  useSyncMonitor();

  return (
    <ThemeProvider value={createNavigationTheme(theme)}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <WindowFrame>
        <AlertMonitor>
          <SetIsToastAtTopContext value={setIsToastAtTop}>
            <RootNavigator />
          </SetIsToastAtTopContext>
        </AlertMonitor>
        <AppLock>
          <Toaster isAtTop={isToastAtTop} />
        </AppLock>
        <ScreenBreadcrumbs />
      </WindowFrame>
    </ThemeProvider>
  );
}
