export interface PageOptions {
  /** The `nextCursor` of the previous page. Absent for the first page. */
  cursor?: string;
}

export interface CursorPage<Item> {
  items: Item[];
  /** Absent on the last page. */
  nextCursor?: string;
}
