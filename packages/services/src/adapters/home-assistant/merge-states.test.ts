import { difference } from 'es-toolkit/array/difference';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as fc from 'fast-check';

import { mergeStateEvent, type RawState } from './merge-states';
import type { StateEvent } from './schemas';

type States = Record<string, RawState>;

const rawStateArbitrary = fc.record({
  state: fc.constantFrom('on', 'off', 'unavailable', ''),
  attributes: fc.dictionary(
    fc.constantFrom('brightness', 'effect', 'rgb_color'),
    fc.constantFrom<unknown>(null, 0, 255, 'none', [255, 0], [0]),
  ),
});
const statesArbitrary: fc.Arbitrary<States> = fc.dictionary(
  fc.constantFrom('light.a', 'light.b', 'light.c'),
  rawStateArbitrary,
);

function createDiff(previous: RawState, next: RawState) {
  return {
    '+': {
      s: next.state === previous.state ? undefined : next.state,
      a: pickBy(next.attributes, (value, name) => !isEqual(value, previous.attributes[name])),
    },
    '-': { a: difference(Object.keys(previous.attributes), Object.keys(next.attributes)) },
  };
}

/** Encodes a transition as the server does. */
function createEvent(previous: States, next: States): StateEvent {
  const diffs = Object.entries(next).flatMap(([entityId, nextState]) => {
    const previousState = previous[entityId];
    return previousState && !isEqual(previousState, nextState)
      ? [[entityId, createDiff(previousState, nextState)] as const]
      : [];
  });
  return {
    a: mapValues(omit(next, Object.keys(previous)), ({ state, attributes }) => ({ s: state, a: attributes })),
    c: Object.fromEntries(diffs),
    r: difference(Object.keys(previous), Object.keys(next)),
  };
}

test('ends with the states of the server after any sequence of transitions', async () => {
  await fc.assert(
    fc.property(fc.array(statesArbitrary, { minLength: 1 }), (history) => {
      const states = new Map<string, RawState>();

      history.forEach((next, index) => mergeStateEvent(states, createEvent({ ...history[index - 1] }, next)));

      expect(Object.fromEntries(states)).toEqual(history.at(-1));
    }),
  );
});

test('replaces exactly the states whose ids it returns', async () => {
  await fc.assert(
    fc.property(statesArbitrary, statesArbitrary, (previous, next) => {
      const states = new Map(Object.entries(previous));

      const changedIds = mergeStateEvent(states, createEvent(previous, next));

      expect(new Set(changedIds)).toEqual(new Set([...states.keys()].filter((id) => states.get(id) !== previous[id])));
    }),
  );
});

test('is idempotent', async () => {
  await fc.assert(
    fc.property(statesArbitrary, statesArbitrary, (previous, next) => {
      const states = new Map(Object.entries(next));

      mergeStateEvent(states, createEvent(previous, next));

      expect(Object.fromEntries(states)).toEqual(next);
    }),
  );
});

test('ignores a change to an unknown entity', () => {
  expect(mergeStateEvent(new Map(), { c: { 'light.a': { '+': { s: 'on' } } } })).toEqual([]);
});
