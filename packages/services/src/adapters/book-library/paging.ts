export const BOOK_PAGE_SIZE = 60;

/** A book list's cursor is the index of its page, from 0. */
export function getPageIndex(cursor = '0'): number {
  return Number(cursor);
}

export function getNextCursor(pageIndex: number, totalCount: number): string | undefined {
  return (pageIndex + 1) * BOOK_PAGE_SIZE < totalCount ? String(pageIndex + 1) : undefined;
}
