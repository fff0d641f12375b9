import { renderRouter, type RenderRouterResult } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { getCatalogMessages } from '@/i18n/catalog';
import type { Platform } from '@/platform/platform';

import { createFakePlatform } from './fakes/create-fake-platform';
import { fakeNativeViews } from './fakes/fake-native-views';
import { fakeNavigationViews } from './fakes/fake-navigation-views';

interface RenderAppOptions {
  /** Defaults to a new device, which opens Onboarding. */
  platform?: Platform;
  initialUrl?: string;
  /** Screens that replace route files, by their path under `src/app` without the extension. */
  routeOverrides?: Record<string, () => ReactNode>;
}

/** Launches the whole app and switches Jest to fake timers. Unmounting it, as every test's cleanup does, stops it. */
export function renderApp({
  platform = createFakePlatform(),
  initialUrl = '/',
  routeOverrides = {},
}: RenderAppOptions = {}): Promise<RenderRouterResult> {
  const createDependencies = async () => ({
    ...platform,
    getMessages: getCatalogMessages,
    nativeViews: fakeNativeViews,
    navigationViews: fakeNavigationViews,
  });

  function Wrapper({ children }: { children: ReactNode }): ReactNode {
    return <AppRoot createDependencies={createDependencies}>{children}</AppRoot>;
  }

  return renderRouter({ appDir: 'src/app', overrides: routeOverrides }, { initialUrl, wrapper: Wrapper });
}
