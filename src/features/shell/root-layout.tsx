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
import { useSidebarWidth } from '@/ui/navigation/navigation-metrics';
import { useNavigationViews } from '@/ui/navigation/navigation-views';

import { createNavigationTheme } from './navigation-theme';
import { RootNavigator } from './root-navigator';
import { ScreenBreadcrumbs } from './screen-breadcrumbs';
import { useHasSidebar } from './use-has-sidebar';

function RootToaster({ isAtTop }: { isAtTop: boolean }): ReactNode {
  const sidebarWidth = useSidebarWidth();
  const hasSidebar = useHasSidebar();
  // A toast at the top lines up with the sheet below it, which is centred in the window.
  return <Toaster isAtTop={isAtTop} leftInset={hasSidebar && !isAtTop ? sidebarWidth : 0} />;
}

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
          <RootToaster isAtTop={isToastAtTop} />
        </AppLock>
        <ScreenBreadcrumbs />
      </WindowFrame>
    </ThemeProvider>
  );
}
