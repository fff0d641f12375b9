import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RuntimeProvider } from '@/connections/runtime-context';
import { PreferencesProvider } from '@/features/shell/preferences-provider';
import { StartupErrorScreen } from '@/features/shell/startup-error-screen';
import { selectMessages } from '@/i18n/define-messages';
import { I18nProvider } from '@/i18n/i18n-provider';
import { startupErrorMessages } from '@/i18n/messages/startup-error';
import { NativeViewsContext } from '@/ui/native-views/native-views';
import { NavigationViewsContext } from '@/ui/navigation/navigation-views';
import { fonts } from '@/ui/theme/fonts';

import type { CreateDependencies } from './dependencies';
import { useStartup } from './use-startup';

interface AppRootProps {
  createDependencies: CreateDependencies;
  /** The router. */
  children: ReactNode;
}

function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts(fonts);
  // If a font fails to load, the system font takes its place.
  return areLoaded || error !== null;
}

function useHideSplashScreen(isReady: boolean): void {
  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);
}

function StartupFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const isReady = useAreFontsSettled();
  useHideSplashScreen(isReady);

  if (!isReady) {
    return null;
  }
  return (
    <I18nProvider locale="system" getMessages={(locale) => selectMessages(startupErrorMessages, locale)}>
      <StartupErrorScreen onRetry={resetErrorBoundary} />
    </I18nProvider>
  );
}

function AppProviders({ createDependencies, children }: AppRootProps): ReactNode {
  const startup = useStartup(createDependencies);
  const isReady = useAreFontsSettled() && startup !== undefined;
  useHideSplashScreen(isReady);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <NativeViewsContext value={startup.dependencies.nativeViews}>
          <NavigationViewsContext value={startup.dependencies.navigationViews}>
            <RuntimeProvider runtime={startup.runtime}>
              <PreferencesProvider getMessages={startup.dependencies.getMessages}>{children}</PreferencesProvider>
            </RuntimeProvider>
          </NavigationViewsContext>
        </NativeViewsContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the runtime are ready, then provides them to `children`. */
export function AppRoot(props: AppRootProps): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={StartupFallback}>
      <AppProviders {...props} />
    </ErrorBoundary>
  );
}
