import type { CursorPage } from '@media-control/services/model/cursor-page';
import type { Photo } from '@media-control/services/model/photo-library';
import { replaceEqualDeep, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { zip } from 'es-toolkit/array/zip';
import { invariant } from 'es-toolkit/util/invariant';
import { useEffect } from 'react';

import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

import { photosQuery } from '../queries';
import { listPagePhotos, listWindowPages, type PageOutline, type PagePosition, replaceOutline } from './page-outlines';

type PageResult = ServiceResult<CursorPage<Photo>>;

interface TimelineOptions {
  service: Service;
  /** Absent for the whole library. */
  albumId?: string;
  visibleIndex: number;
  staleTimeMs?: number;
}

interface TimelineContent {
  /** One for every page that has been read. */
  outlines: PageOutline[];
  /** Only the photos near `visibleIndex`. */
  photosByIndex: Map<number, Photo>;
}

interface Timeline extends TimelineContent {
  /** The first of the pages near `visibleIndex`. */
  firstPage: PageResult;
  /** The first of those pages that is loading or has failed. */
  pendingPage?: PageResult;
}

function getOutlinesKey(serviceId: string, albumId: string | undefined): unknown[] {
  return ['photoOutlines', serviceId, albumId];
}

function mergePages(storedOutlines: PageOutline[], pages: [PagePosition, PageResult][]): TimelineContent {
  let outlines = storedOutlines;
  const photosByIndex = new Map<number, Photo>();
  for (const [{ pageIndex, startIndex }, { data: page }] of pages) {
    if (page) {
      outlines = replaceOutline(outlines, pageIndex, page);
      listPagePhotos(page, outlines[pageIndex - 1]).forEach((photo, offset) =>
        photosByIndex.set(startIndex + offset, photo),
      );
    }
  }
  return { outlines: replaceEqualDeep(storedOutlines, outlines), photosByIndex };
}

/**
 * Keeps only the pages near `visibleIndex` in memory. The outlines of the others keep the length of the timeline, and so
 * the scroll offset. They are in the query cache, where the grid and the viewer share them.
 */
export function useTimeline({ service, albumId, visibleIndex, staleTimeMs }: TimelineOptions): Timeline {
  const queryClient = useQueryClient();
  const { data: storedOutlines = [] } = useQuery<PageOutline[]>({
    queryKey: getOutlinesKey(service.id, albumId),
    queryFn: skipToken,
  });
  const positions = listWindowPages(storedOutlines, visibleIndex);
  const targets = positions.map(({ cursor }) => ({ service, parameters: { albumId, cursor } }));
  const results = useTargetQueries(photosQuery, targets, { staleTimeMs });
  const { outlines, photosByIndex } = mergePages(storedOutlines, zip(positions, results));

  useEffect(() => {
    queryClient.setQueryData(getOutlinesKey(service.id, albumId), outlines);
  }, [queryClient, service.id, albumId, outlines]);

  const [firstPage] = results;
  invariant(firstPage, `No page is near visibleIndex ${visibleIndex}`);
  return { outlines, photosByIndex, firstPage, pendingPage: results.find(({ data }) => data === undefined) };
}
