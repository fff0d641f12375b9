import { noop } from 'es-toolkit/function/noop';

import type { Runtime } from '@/connections/runtime';
import { startRuntime } from '@/connections/start-runtime';

import type { CreateDependencies, Dependencies } from './dependencies';

export interface Startup {
  dependencies: Dependencies;
  runtime: Runtime;
}

interface StartupReference {
  startupPromise: Promise<Startup>;
  /** The last release stops the runtime. */
  releaseStartup: () => void;
}

const sharedStartups = new WeakMap<CreateDependencies, { startupPromise: Promise<Startup>; referenceCount: number }>();

async function runStartup(createDependencies: CreateDependencies): Promise<Startup> {
  const dependencies = await createDependencies();
  return { dependencies, runtime: await startRuntime(dependencies) };
}

/** The screens and the background task can run in one process, where they must share the database connection. */
export function acquireStartup(createDependencies: CreateDependencies): StartupReference {
  const shared = sharedStartups.get(createDependencies) ?? {
    startupPromise: runStartup(createDependencies),
    referenceCount: 0,
  };
  shared.referenceCount += 1;
  sharedStartups.set(createDependencies, shared);

  return {
    startupPromise: shared.startupPromise,
    releaseStartup() {
      shared.referenceCount -= 1;
      if (shared.referenceCount === 0) {
        sharedStartups.delete(createDependencies);
        shared.startupPromise.then(({ runtime }) => runtime.stop(), noop);
      }
    },
  };
}
