import type { ConnectionSummary } from '@/connections/routing/connection-summary';
import type { Runtime } from '@/connections/runtime';
import { startRuntime } from '@/connections/start-runtime';
import type { Platform } from '@/platform/platform';

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** Starts the app without its screens, until the end of the test. */
export async function startTestRuntime(platform: Platform) {
  const runtime = await startRuntime(platform);
  startedRuntimes.push(runtime);
  return runtime;
}

export function getServiceAt({ store }: Runtime, index = 0) {
  const service = store.getState().services[index];
  if (!service) {
    throw new RangeError(`The active profile has no service at index ${index}`);
  }
  return service;
}

/** Resolves with the summary of the first service's connection as soon as it satisfies `predicate`. */
export function waitForConnection(
  runtime: Runtime,
  predicate: (summary: ConnectionSummary) => boolean = ({ status }) => status !== 'unknown',
) {
  return new Promise<ConnectionSummary>((resolve) => {
    function checkSummary() {
      const summary = runtime.store.getState().connectionSnapshots[getServiceAt(runtime).id]?.summary;
      if (summary && predicate(summary)) {
        unsubscribe();
        resolve(summary);
      }
    }
    const unsubscribe = runtime.store.subscribe(checkSummary);
    checkSummary();
  });
}
