import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './app-root';
import type { CreateDependencies } from './dependencies';
import { routeContext } from './route-context';

export function registerApp(createDependencies: CreateDependencies): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot createDependencies={createDependencies}>
      <ExpoRoot context={routeContext} />
    </AppRoot>
  ));
}
