import { compact } from 'es-toolkit';

/** Builds one accessible name. A screen reader pauses at each comma. */
export function joinLabels(labels: readonly (string | undefined)[]): string {
  return compact(labels).join(', ');
}
