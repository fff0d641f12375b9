import { omit } from 'es-toolkit/object/omit';

import type { StateEvent } from './schemas';

export interface RawState {
  state: string;
  attributes: Record<string, unknown>;
}

/** Applies `event` to `states` in place, and returns the ids of the states that it added or changed. */
export function mergeStateEvent(states: Map<string, RawState>, event: StateEvent): string[] {
  const { a: additions = {}, c: diffs = {}, r: removedIds = [] } = event;

  for (const [entityId, addition] of Object.entries(additions)) {
    if (addition) {
      states.set(entityId, { state: addition.s, attributes: addition.a ?? {} });
    }
  }
  for (const [entityId, diff] of Object.entries(diffs)) {
    const previous = states.get(entityId);
    if (previous && diff) {
      states.set(entityId, {
        state: diff['+']?.s ?? previous.state,
        attributes: omit({ ...previous.attributes, ...diff['+']?.a }, diff['-']?.a ?? []),
      });
    }
  }
  removedIds.forEach((entityId) => states.delete(entityId));

  return Object.keys({ ...additions, ...diffs }).filter((entityId) => states.has(entityId));
}
