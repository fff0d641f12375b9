import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useDoctorMonitor } from '@/features/doctor/findings/use-doctor-monitor';
import { Toaster } from '@/ui/components/feedback/toaster';
import { useNavigationViews } from '@/ui/navigation/navigation-views';

import { createNavigationTheme } from './navigation-theme';
import { RootNavigator } from './root-navigator';

export function RootLayout(): ReactNode {
  const { theme } = useUnistyles();
  const { WindowFrame } = useNavigationViews();
  useDoctorMonitor();

  return (
    <ThemeProvider value={createNavigationTheme(theme)}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <WindowFrame>
        <RootNavigator />
        <Toaster />
      </WindowFrame>
    </ThemeProvider>
  );
}
