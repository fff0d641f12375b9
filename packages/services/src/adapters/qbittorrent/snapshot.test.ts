import { difference, isEqual, mapValues, pickBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { mainDataSchema } from './schemas';
import { applyMainData, type Snapshot } from './snapshot';

type ServerState = Record<string, Record<string, string | number>>;

const torrentArbitrary = fc.record({
  name: fc.constantFrom('Ringfall', 'Whorl'),
  state: fc.constantFrom('downloading', 'stoppedDL', 'stalledUP'),
  progress: fc.constantFrom(0, 0.5, 1),
  dlspeed: fc.constantFrom(0, 50),
  completion_on: fc.constantFrom(-1, 100),
});
const serverStateArbitrary = fc.dictionary(fc.constantFrom('a1', 'b2', 'c3', 'd4'), torrentArbitrary);

function applyFullUpdate(snapshot: Snapshot, torrents: ServerState): Snapshot {
  return applyMainData(snapshot, mainDataSchema.parse({ rid: 1, full_update: true, torrents }), 'service-1');
}

function applyDifference(snapshot: Snapshot, previousState: ServerState, state: ServerState): Snapshot {
  const changedFields = mapValues(state, (torrent, infoHash) =>
    pickBy(torrent, (value, field) => value !== previousState[infoHash]?.[field]),
  );
  const delta = {
    rid: 2,
    torrents: pickBy(changedFields, (fields) => !isEqual(fields, {})),
    torrents_removed: difference(Object.keys(previousState), Object.keys(state)),
  };
  return applyMainData(snapshot, mainDataSchema.parse(delta), 'service-1');
}

test('any sequence of deltas gives the same snapshot as a full update', () => {
  fc.assert(
    fc.property(fc.array(serverStateArbitrary), (states) => {
      const snapshot = states.reduce<Snapshot>(
        (previous, state, index) => applyDifference(previous, states[index - 1] ?? {}, state),
        new Map(),
      );

      expect(snapshot).toEqual(applyFullUpdate(new Map(), states.at(-1) ?? {}));
    }),
  );
});

test('a full update does not depend on the previous snapshot', () => {
  fc.assert(
    fc.property(serverStateArbitrary, serverStateArbitrary, (previousState, state) => {
      const previousSnapshot = applyFullUpdate(new Map(), previousState);

      expect(applyFullUpdate(previousSnapshot, state)).toEqual(applyFullUpdate(new Map(), state));
    }),
  );
});

test.each([
  { update: 'delta', applyUpdate: applyDifference },
  {
    update: 'full update',
    applyUpdate: (snapshot: Snapshot, _: ServerState, state: ServerState) => applyFullUpdate(snapshot, state),
  },
])('a $update creates a new object only for a download that changed', ({ applyUpdate }) => {
  fc.assert(
    fc.property(serverStateArbitrary, serverStateArbitrary, (previousState, changes) => {
      const previousSnapshot = applyFullUpdate(new Map(), previousState);

      const snapshot = applyUpdate(previousSnapshot, previousState, { ...previousState, ...changes });

      const pairs = Array.from(snapshot, ([infoHash, { download }]) => [
        previousSnapshot.get(infoHash)?.download,
        download,
      ]);
      expect(pairs.filter(([previous, next]) => previous !== next && isEqual(previous, next))).toEqual([]);
    }),
  );
});
