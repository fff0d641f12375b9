import { useIsFocused, useRoute, useRouter } from 'expo-router';
import { createContext, type ReactNode, use, useEffect } from 'react';

import { useRole } from '@/connections/use-role';

import { canOpenPath, joinRoutePath } from './route-access';

const RoutePathContext = createContext('/');

function HomeRedirect(): ReactNode {
  const router = useRouter();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      router.dismissTo('/');
    }
  }, [router, isFocused]);

  return null;
}

/** Wraps every screen of every navigator. A screen that the role may not open is never mounted. */
export function RouteGuard({ children }: { children: ReactNode }): ReactNode {
  const role = useRole();
  const path = joinRoutePath(use(RoutePathContext), useRoute().name);

  return canOpenPath(role, path) ? <RoutePathContext value={path}>{children}</RoutePathContext> : <HomeRedirect />;
}
