import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { CreateDependencies } from './dependencies';
import { acquireStartup, type Startup } from './shared-startup';

/**
 * Opens the database and runs the runtime for as long as the calling component is mounted.
 * Returns `undefined` until both are ready. A failure goes to the enclosing error boundary.
 */
export function useStartup(createDependencies: CreateDependencies): Startup | undefined {
  const [startup, setStartup] = useState<Startup>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const { startupPromise, releaseStartup } = acquireStartup(createDependencies);
    startupPromise.then(setStartup, showBoundary);
    return releaseStartup;
  }, [createDependencies, showBoundary]);

  return startup;
}
