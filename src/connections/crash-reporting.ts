import { selectRole } from './role';
import type { Runtime, RuntimeState } from './runtime';

/** Keeps the crash reporter in step with the user's choice. Returns the function that ends this. */
export function startCrashReporting({ platform, store }: Runtime): () => void {
  function applyChoice(state: RuntimeState): void {
    // A member has no Settings in which to turn reports off.
    platform.crashReporter?.setEnabled(state.settings.isCrashReportingEnabled && selectRole(state) === 'owner');
  }

  applyChoice(store.getState());
  return store.subscribe(applyChoice);
}
