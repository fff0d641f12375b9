import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

/** Builds one accessible name, without repetition. A screen reader pauses at each comma. */
export function joinLabels(labels: readonly (string | undefined)[]): string {
  return uniq(compact(labels)).join(', ');
}
