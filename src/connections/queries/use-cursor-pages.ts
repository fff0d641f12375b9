import type { CursorPage, PageOptions } from '@media-control/services/model/cursor-page';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import type { QueryTarget, ServiceQuery } from './service-query';
import { type ServiceResult, useServiceQuery, useTargetQueries } from './use-service-query';

export interface CursorPages<Item> {
  items: Item[];
  firstPage: ServiceResult<CursorPage<Item>>;
  /** The first page that is loading or has failed. */
  pendingPage?: ServiceResult<unknown>;
  /** Absent after the last page, and until the latest page has loaded. */
  loadNextPage?: () => void;
}

/** Reads a list page by page. */
export function useCursorPages<Parameters extends PageOptions, Page extends CursorPage<{ id: string }>>(
  query: ServiceQuery<Parameters, Page>,
  target: QueryTarget<NoInfer<Parameters>>,
): CursorPages<Page['items'][number]> {
  const { service, parameters } = target;
  const [paging, setPaging] = useState<{ parameters: Parameters; cursors: string[] }>({ parameters, cursors: [] });
  const cursors = isEqual(paging.parameters, parameters) ? paging.cursors : [];

  const firstPage = useServiceQuery(query, target);
  const laterTargets = cursors.map((cursor) => ({ service, parameters: { ...parameters, cursor } }));
  const pages = [firstPage, ...useTargetQueries(query, laterTargets)];
  const items = pages.flatMap(({ data }) => data?.items ?? []);
  const nextCursor = pages.at(-1)?.data?.nextCursor;

  return {
    // An item that is added between two reads pushes another onto the next page as well.
    items: uniqBy(items, ({ id }) => id),
    firstPage,
    pendingPage: pages.find(({ data }) => data === undefined),
    loadNextPage:
      nextCursor === undefined ? undefined : () => setPaging({ parameters, cursors: [...cursors, nextCursor] }),
  };
}
