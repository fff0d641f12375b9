import type { CursorPage } from '@media-control/services/model/cursor-page';
import type { Photo } from '@media-control/services/model/photo-library';
import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

/** The photos within this distance of the visible one stay in memory. It is less than a page, so opening reads one. */
const WINDOW_RADIUS = 175;

type DatedPhoto = Pick<Photo, 'id' | 'takenOn'>;

/** What is kept of a page after its photos have left memory: enough to lay it out, and to read the following page. */
export interface PageOutline {
  /** The keys are `YYYY-MM`, in display order. */
  photoCountsByMonth: Record<string, number>;
  lastPhotoId?: string;
  nextCursor?: string;
}

export interface PagePosition {
  pageIndex: number;
  /** The index of the page's first photo in the whole timeline. */
  startIndex: number;
  cursor?: string;
}

function getMonth({ takenOn }: DatedPhoto): string {
  return takenOn.slice(0, 'YYYY-MM'.length);
}

export function countPhotos(outlines: PageOutline[]): number {
  return sumBy(outlines, ({ photoCountsByMonth }) => sum(Object.values(photoCountsByMonth)));
}

/** Returns the photos of `page` in display order. */
export function listPagePhotos<Item extends DatedPhoto>(
  { items }: CursorPage<Item>,
  previousOutline?: PageOutline,
): Item[] {
  // An upload between two reads pushes the end of the previous page onto this one as well.
  const overlapCount = items.findIndex(({ id }) => id === previousOutline?.lastPhotoId) + 1;
  // Time zones can interleave the photos of two months.
  return Object.values(groupBy(items.slice(overlapCount), getMonth)).flat();
}

/** Returns `outlines` with the outline of `page` at `pageIndex`. */
export function replaceOutline(
  outlines: PageOutline[],
  pageIndex: number,
  page: CursorPage<DatedPhoto>,
): PageOutline[] {
  const outline = {
    photoCountsByMonth: countBy(listPagePhotos(page, outlines[pageIndex - 1]), getMonth),
    lastPhotoId: page.items.at(-1)?.id,
    nextCursor: page.nextCursor,
  };
  const laterOutlines = page.nextCursor === undefined ? [] : outlines.slice(pageIndex + 1);
  // `pageIndex` is beyond the end when an earlier page has just become the last.
  return pageIndex > 0 && outlines[pageIndex - 1]?.nextCursor === undefined
    ? outlines
    : [...outlines.slice(0, pageIndex), outline, ...laterOutlines];
}

/** Returns the pages near the photo at `visibleIndex`. The last can be a page that has no outline yet. */
export function listWindowPages(outlines: PageOutline[], visibleIndex: number): PagePosition[] {
  const centreIndex = Math.min(visibleIndex, countPhotos(outlines));
  const positions: PagePosition[] = [];
  let position: PagePosition = { pageIndex: 0, startIndex: 0 };

  for (const outline of outlines) {
    const endIndex = position.startIndex + countPhotos([outline]);
    if (endIndex >= centreIndex - WINDOW_RADIUS) {
      positions.push(position);
    }
    if (outline.nextCursor === undefined || endIndex > centreIndex + WINDOW_RADIUS) {
      return positions;
    }
    position = { pageIndex: position.pageIndex + 1, startIndex: endIndex, cursor: outline.nextCursor };
  }
  return [...positions, position];
}
