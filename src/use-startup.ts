import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { Runtime } from '@/connections/runtime';
import { startRuntime } from '@/connections/start-runtime';

import type { CreateDependencies, Dependencies } from './dependencies';

interface Startup {
  dependencies: Dependencies;
  runtime: Runtime;
}

async function runStartup(createDependencies: CreateDependencies): Promise<Startup> {
  const dependencies = await createDependencies();
  return { dependencies, runtime: await startRuntime(dependencies) };
}

/**
 * Opens the database and runs the runtime for as long as the calling component is mounted.
 * Returns `undefined` until both are ready. A failure goes to the enclosing error boundary.
 */
export function useStartup(createDependencies: CreateDependencies): Startup | undefined {
  const [startup, setStartup] = useState<Startup>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startupPromise = runStartup(createDependencies);
    startupPromise.then(setStartup, showBoundary);
    return () => {
      startupPromise.then(({ runtime }) => runtime.stop(), noop);
    };
  }, [createDependencies, showBoundary]);

  return startup;
}
