import { difference } from 'es-toolkit/array/difference';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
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

function applyHistory(states: ServerState[]): Snapshot {
  let snapshot: Snapshot = new Map();
  let previousState: ServerState = {};
  for (const state of states) {
    snapshot = applyDifference(snapshot, previousState, state);
    previousState = state;
  }
  return snapshot;
}

/** Returns the info hashes whose download is a new object with the same contents. */
function findRedundantCopies(previousSnapshot: Snapshot, snapshot: Snapshot): string[] {
  return [...snapshot.keys()].filter((infoHash) => {
    const previousDownload = previousSnapshot.get(infoHash)?.download;
    const download = snapshot.get(infoHash)?.download;
    return previousDownload !== download && isEqual(previousDownload, download);
  });
}

test('any sequence of deltas gives the same snapshot as a full update', async () => {
  await fc.assert(
    fc.property(fc.array(serverStateArbitrary), serverStateArbitrary, (earlierStates, state) => {
      expect(applyHistory([...earlierStates, state])).toEqual(applyFullUpdate(new Map(), state));
    }),
  );
});

test('a full update does not depend on the previous snapshot', async () => {
  await fc.assert(
    fc.property(serverStateArbitrary, serverStateArbitrary, (previousState, state) => {
      const previousSnapshot = applyFullUpdate(new Map(), previousState);

      expect(applyFullUpdate(previousSnapshot, state)).toEqual(applyFullUpdate(new Map(), state));
    }),
  );
});

test('a delta keeps the object of every unchanged download', async () => {
  await fc.assert(
    fc.property(serverStateArbitrary, serverStateArbitrary, (previousState, changes) => {
      const previousSnapshot = applyFullUpdate(new Map(), previousState);

      const snapshot = applyDifference(previousSnapshot, previousState, { ...previousState, ...changes });

      expect(findRedundantCopies(previousSnapshot, snapshot)).toEqual([]);
    }),
  );
});

test('a full update keeps the object of every unchanged download', async () => {
  await fc.assert(
    fc.property(serverStateArbitrary, serverStateArbitrary, (previousState, changes) => {
      const previousSnapshot = applyFullUpdate(new Map(), previousState);

      const snapshot = applyFullUpdate(previousSnapshot, { ...previousState, ...changes });

      expect(findRedundantCopies(previousSnapshot, snapshot)).toEqual([]);
    }),
  );
});
