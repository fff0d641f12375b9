import { useSegments } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useRuntime } from '@/connections/runtime-context';

/** Records a breadcrumb for each screen. The segments are file names, so they hold no parameter values. */
export function ScreenBreadcrumbs(): ReactNode {
  const { crashReporter } = useRuntime().platform;
  const routePattern = `/${useSegments().join('/')}`;

  useEffect(() => crashReporter?.recordScreen(routePattern), [crashReporter, routePattern]);

  return null;
}
