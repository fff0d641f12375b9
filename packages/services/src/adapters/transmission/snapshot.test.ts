import { keyBy } from 'es-toolkit/array/keyBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as fc from 'fast-check';

import { connectTransmission } from '@test/adapters/transmission';

/** What happens on the daemon between two polls. */
interface Interval {
  changedTorrents: Record<string, Record<string, unknown>>;
  removedNames: string[];
  hasRestart: boolean;
  durationMs: number;
}

const NAMES = ['Ringfall', 'Whorl', 'Rootcellar'];

const fieldsArbitrary = fc.record({ status: fc.constantFrom(0, 4), percentDone: fc.constantFrom(0, 0.5, 1) });
const intervalArbitrary = fc.record<Interval>({
  changedTorrents: fc.dictionary(fc.constantFrom(...NAMES), fieldsArbitrary),
  removedNames: fc.subarray(NAMES, { maxLength: 1 }),
  hasRestart: fc.boolean(),
  durationMs: fc.constantFrom(2_000, 30_000, 54_000, 61_000),
});

async function pollAfterEach(intervals: Interval[], { daemon, client }: ReturnType<typeof connectTransmission>) {
  let downloads = await client.listDownloads();
  for (const { changedTorrents, removedNames, hasRestart, durationMs } of intervals) {
    removedNames.forEach(daemon.removeTorrent);
    Object.entries(changedTorrents).forEach(([name, fields]) => daemon.putTorrent(name, fields));
    if (hasRestart) {
      daemon.restart();
    }
    jest.advanceTimersByTime(durationMs);
    downloads = await client.listDownloads();
  }
  return downloads;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('any history of changes, removals, restarts and gaps gives the same list as a first read', async () => {
  await fc.assert(
    fc.property(fc.array(intervalArbitrary), async (intervals) => {
      const connection = connectTransmission();
      const { client: newClient } = connectTransmission({ overrides: connection.daemon.app });

      expect(await pollAfterEach(intervals, connection)).toEqual(await newClient.listDownloads());
    }),
  );
});

test('a poll creates a new object only for a download that changed', async () => {
  await fc.assert(
    fc.property(fc.array(intervalArbitrary), intervalArbitrary, async (intervals, lastInterval) => {
      const connection = connectTransmission();
      const previousById = keyBy(await pollAfterEach(intervals, connection), ({ id }) => id);

      const downloads = await pollAfterEach([lastInterval], connection);

      const newObjects = downloads.filter((download) => download !== previousById[download.id]);
      expect(newObjects.filter((download) => isEqual(download, previousById[download.id]))).toEqual([]);
    }),
  );
});
