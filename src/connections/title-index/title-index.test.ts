import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { invariant } from 'es-toolkit/util/invariant';

import { createDatabase } from '@/database/database';
import { ENTRY_BATCH_SIZE, listEntries, upsertEntries } from '@/database/repositories/index-entry-repository';
import type { FakeServiceType, FakeStackOptions } from '@dev/fake-services/fake-stack';
import { removeLibraryEntry } from '@dev/fake-services/state/library';
import { importDownload } from '@dev/fake-services/state/pipeline';
import { getTitleBySlug, type StackState } from '@dev/fake-services/state/stack-state';
import { createConnectedPlatform } from '@test/connected-platform';
import { createEntry } from '@test/factories/title-index';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';
import { refreshIndex, refreshServiceIndex, trackIndexWrites } from '@test/title-index';

import { readFromService } from '../call-service';
import { removeService } from '../service-actions';
import { findTitleEntries } from './find-title-entries';
import { indexQueueChanges } from './index-queue-changes';
import { loadIndexedTitles } from './load-indexed-titles';
import { newTitlesRefreshQuery } from './refresh-queries';
import { updateTitleIndex } from './update-title-index';

async function startIndexedRuntime(types: FakeServiceType[], options?: FakeStackOptions) {
  const { platform, stack, setReachable } = await createConnectedPlatform(types, options);
  const runtime = await startTestRuntime(platform);
  const { services } = runtime.store.getState();
  await refreshIndex(runtime);

  const loadTitles = () => loadIndexedTitles(runtime.database, services);
  const findTitles = async (name: string) => (await loadTitles()).filter((title) => title.name === name);
  const service = getServiceAt(runtime);

  async function findItemId(name: string) {
    const entry = (await listEntries(runtime.database, service)).find((candidate) => candidate.name === name);
    invariant(entry, `No entry has the name ${name}`);
    return entry.itemId;
  }

  return { runtime, service, services, state: stack.state, setReachable, loadTitles, findTitles, findItemId };
}

function importQueuedDownloads(state: StackState) {
  [...state.queue].forEach((download) => importDownload(state, download, state.nowMs));
}

describe('a refresh', () => {
  test('gives one title for a film on two services', async () => {
    const { services, findTitles } = await startIndexedRuntime(['jellyfin', 'radarr']);

    expect(await findTitles('Rain on Calder Street')).toMatchObject([
      { serviceIds: services.map(({ id }) => id), isPlayed: true, isMonitored: true },
    ]);
  });

  test('stores more titles than one batch holds', async () => {
    const { runtime, service, loadTitles } = await startIndexedRuntime(['radarr'], {
      extraMovieCount: ENTRY_BATCH_SIZE,
    });

    const { titleCount } = await refreshServiceIndex(runtime, service);

    expect(await loadTitles()).toHaveLength(titleCount);
  });

  test('writes no row when nothing has changed', async () => {
    const { runtime } = await startIndexedRuntime(['jellyfin', 'radarr', 'sonarr']);
    const countWrites = await trackIndexWrites(runtime);

    await refreshIndex(runtime);

    expect(await countWrites()).toBe(0);
  });

  test('writes only the row of a renamed title', async () => {
    const { runtime, state, findTitles } = await startIndexedRuntime(['radarr']);
    const countWrites = await trackIndexWrites(runtime);
    getTitleBySlug(state, 'fathom-song').name = 'Fathom Song Redux';

    await refreshIndex(runtime);

    expect(await findTitles('Fathom Song Redux')).toHaveLength(1);
    expect(await countWrites()).toBe(1);
  });

  test('deletes a title that the service no longer has', async () => {
    const { runtime, state, findTitles } = await startIndexedRuntime(['radarr']);
    removeLibraryEntry(state, getTitleBySlug(state, 'fathom-song'));

    await refreshIndex(runtime);

    expect(await findTitles('Fathom Song')).toEqual([]);
  });

  test('keeps the entries of a service that is unreachable', async () => {
    const { runtime, setReachable, findTitles } = await startIndexedRuntime(['radarr']);
    setReachable('http://radarr.test', false);

    await expect(refreshIndex(runtime)).rejects.toMatchObject({ kind: 'unreachable' });

    expect(await findTitles('Fathom Song')).toHaveLength(1);
  });

  test('loses no title when it is interrupted after the first batch', async () => {
    const { runtime, state, loadTitles } = await startIndexedRuntime(['radarr'], { extraMovieCount: ENTRY_BATCH_SIZE });
    const { length: titleCount } = await loadTitles();
    const countWrites = await trackIndexWrites(runtime);
    state.titles.forEach((title) => (title.year += 1));
    await runtime.platform.executeSql(
      `create temp trigger interrupt before update on index_entries
       when (select count(*) from index_writes) = ${ENTRY_BATCH_SIZE} begin select raise(abort, 'interrupted'); end`,
      [],
    );

    await expect(refreshIndex(runtime)).rejects.toThrow();

    expect(await countWrites()).toBe(ENTRY_BATCH_SIZE);
    expect(await loadTitles()).toHaveLength(titleCount);
  });

  test('keeps the watch state of each viewer apart', async () => {
    const { runtime, service, findItemId } = await startIndexedRuntime(['jellyfin']);
    const target = { serviceId: service.id, capability: 'mediaServer' } as const;
    const viewers = await readFromService(runtime, target, (server) => server.listViewers());
    const scopes = viewers.map(({ id }) => ({ ...service, viewerId: id }));
    const itemId = await findItemId('Rain on Calder Street');

    await Promise.all(scopes.map((scope) => refreshServiceIndex(runtime, scope)));

    const entries = await findTitleEntries(runtime.database, scopes, {
      mediaType: 'movie',
      serviceId: service.id,
      itemId,
    });
    expect(entries.map(({ isPlayed }) => isPlayed)).toEqual([true, false, false]);
  });
});

test('removing a service deletes its entries', async () => {
  const { runtime, service, loadTitles } = await startIndexedRuntime(['radarr']);

  await removeService(runtime, service);

  expect(await loadTitles()).toEqual([]);
});

describe('findTitleEntries', () => {
  test('leads from one service’s item to the same series on another service', async () => {
    const { runtime, service, services, findItemId } = await startIndexedRuntime(['jellyfin', 'sonarr']);
    const reference = { mediaType: 'tv', serviceId: service.id, itemId: await findItemId('Ringfall') } as const;

    const entries = await findTitleEntries(runtime.database, services, reference);

    expect(entries).toMatchObject(services.map(({ id }) => ({ serviceId: id, name: 'Ringfall' })));
  });

  test('searches by the ids’ indexes', async () => {
    const { runtime, services } = await startIndexedRuntime(['radarr']);
    const queryPlans: unknown[] = [];
    const explainingDatabase = createDatabase(async (sql, parameters) => {
      queryPlans.push(await runtime.platform.executeSql(`explain query plan ${sql}`, parameters));
      return [];
    });

    await findTitleEntries(explainingDatabase, services, { mediaType: 'movie', tmdbId: 7 });

    expect(JSON.stringify(queryPlans)).toContain('USING INDEX index_entries_tmdb_id');
  });

  test.each([
    ['the TMDB id of a series', { mediaType: 'tv', tmdbId: 7 }],
    ['another service’s item id', { mediaType: 'movie', serviceId: 'other', itemId: 'film' }],
  ] as const)('does not find a film by %s', async (_description, reference) => {
    const { runtime, service, services } = await startIndexedRuntime(['radarr']);
    await upsertEntries(runtime.database, service, [createEntry({ serviceId: service.id, itemId: 'film', tmdbId: 7 })]);

    expect(await findTitleEntries(runtime.database, services, reference)).toEqual([]);
  });
});

describe('updateTitleIndex', () => {
  test('adds a title', async () => {
    const { runtime, service, findTitles } = await startIndexedRuntime(['radarr']);
    const title = createEntry({ serviceId: service.id, itemId: 'new', name: 'New Film' });

    await updateTitleIndex(runtime, service, { kind: 'upsert', title });

    expect(await findTitles('New Film')).toHaveLength(1);
  });

  test('changes only the given state', async () => {
    const { runtime, service, findTitles, findItemId } = await startIndexedRuntime(['radarr']);
    const [previousTitle] = await findTitles('Fathom Song');
    const itemId = await findItemId('Fathom Song');

    await updateTitleIndex(runtime, service, { kind: 'update', itemId, state: { isMonitored: false } });

    expect(await findTitles('Fathom Song')).toEqual([{ ...previousTitle, isMonitored: false }]);
  });

  test('keeps a title deleted that a running refresh still lists', async () => {
    const { runtime, service, findTitles, findItemId } = await startIndexedRuntime(['radarr']);
    const itemId = await findItemId('Fathom Song');
    const runningRefresh = refreshIndex(runtime);

    await updateTitleIndex(runtime, service, { kind: 'delete', itemId });
    await runningRefresh;
    await waitForNextTask();

    expect(await findTitles('Fathom Song')).toEqual([]);
  });
});

describe('between two refreshes', () => {
  async function startWithQueue() {
    const context = await startIndexedRuntime(['radarr']);
    const target = { serviceId: context.service.id, capability: 'libraryManager' } as const;
    return {
      ...context,
      queueItems: await readFromService(context.runtime, target, (manager) => manager.listQueueItems()),
    };
  }

  test('a media server’s newest titles are indexed', async () => {
    const { runtime, service, state, findTitles } = await startIndexedRuntime(['jellyfin']);
    importQueuedDownloads(state);

    await runtime.queryClient.query(newTitlesRefreshQuery.getOptions(runtime, { service, parameters: {} }));

    expect(await findTitles('Redline Midnight')).toHaveLength(1);
  });

  test('an unknown title that enters the queue is indexed as missing', async () => {
    const { runtime, service, queueItems, findTitles, findItemId } = await startWithQueue();
    await updateTitleIndex(runtime, service, { kind: 'delete', itemId: await findItemId('Redline Midnight') });

    await indexQueueChanges(runtime, service, { previousItems: [], currentItems: queueItems });

    expect(await findTitles('Redline Midnight')).toMatchObject([{ fileStatus: 'missing' }]);
  });

  test('a title that leaves the queue gets its new file status', async () => {
    const { runtime, service, state, queueItems, findTitles } = await startWithQueue();
    importQueuedDownloads(state);

    await indexQueueChanges(runtime, service, { previousItems: queueItems, currentItems: [] });

    expect(await findTitles('Redline Midnight')).toMatchObject([{ fileStatus: 'complete' }]);
  });
});
