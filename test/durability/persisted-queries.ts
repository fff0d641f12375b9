import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { downloadsQuery } from '@/connections/queries/download-client-queries';
import { queueItemsQuery } from '@/connections/queries/library-manager-queries';
import type { ServiceQuery } from '@/connections/queries/service-query';
import type { Runtime } from '@/connections/runtime';
import { hasCapability } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

type AnyQuery = ServiceQuery<object, unknown>;

const COMMON_PARAMETERS = {
  limit: 5,
  feed: 'trending',
  pageNumber: 1,
  dayCount: 7,
  startDate: '2020-01-01',
  endDate: '2040-01-01',
};

function isServiceQuery(value: unknown): value is AnyQuery {
  return isPlainObject(value) && 'capability' in value && 'getOptions' in value;
}

/** Found in the sources, so that a new query is covered without being listed here. */
const SERVICE_QUERIES = globSync(join(__dirname, '../../src/**/*.ts'))
  .filter((path) => !path.endsWith('.test.ts') && readFileSync(path, 'utf8').includes('isPersisted'))
  .flatMap((path) => Object.values(jest.requireActual<Record<string, unknown>>(path)))
  .filter(isServiceQuery);

/** These store the progress of downloads instead of their results. */
const PROGRESS_QUERIES = Array.of<unknown>(downloadsQuery, queueItemsQuery).filter(isServiceQuery);

/** One object with every parameter that a query of `service` can need. */
function readParameters({ connections }: Runtime, service: Service) {
  return connections.getConnection(service.id).runWithAdapter(async (adapter) => {
    const { mediaServer, libraryManager, requestManager, musicManager, bookLibrary } = adapter;
    const [title] = (await (mediaServer ?? libraryManager)?.listTitles()) ?? [];
    const [request] = (await requestManager?.listRequests()) ?? [];
    const [artist] = (await musicManager?.listArtists()) ?? [];
    const [library] = (await bookLibrary?.listLibraries()) ?? [];
    const book = library && (await bookLibrary?.listBooks({ libraryId: library.id }))?.items[0];
    const { mediaType, tmdbId } = title ?? request ?? {};
    const ids = {
      itemId: title?.itemId,
      tvdbId: title?.tvdbId,
      artistId: artist?.id,
      libraryId: library?.id,
      bookId: book?.id,
    };
    return { ...COMMON_PARAMETERS, ...ids, mediaType, tmdbId };
  });
}

/** Returns the function that signs in to `service`, runs its persisted queries and resolves to their errors. */
export async function preparePersistedQueries(runtime: Runtime, service: Service) {
  const parameters = await readParameters(runtime, service);
  const listOptions = (candidates: AnyQuery[]) =>
    candidates
      .filter(({ capability }) => hasCapability(service, capability))
      .map((query) => query.getOptions(runtime, { service, parameters }));
  const queries = [
    ...listOptions(SERVICE_QUERIES).filter(({ gcTime }) => gcTime === Infinity),
    ...listOptions(PROGRESS_QUERIES),
  ];

  return async () => {
    const outcomes = await Promise.allSettled([
      runtime.connections.getConnection(service.id).runWithAdapter((adapter) => adapter.testConnection()),
      ...queries.map((query) => runtime.queryClient.query({ ...query, staleTime: 0, retry: false })),
    ]);
    return outcomes.flatMap((outcome): unknown[] => (outcome.status === 'rejected' ? [outcome.reason] : []));
  };
}
