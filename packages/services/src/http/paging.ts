export interface RowPage<Row> {
  /** May be fewer than `pageSize` on any page, because unusable rows are left out. */
  rows: Row[];
  /** The number of rows on all pages, as the server counts them. */
  totalRowCount: number;
}

export interface PagingOptions<Row> {
  pageSize: number;
  /** `pageNumber` counts from 1 and `startIndex` from 0. */
  readPage: (position: { pageNumber: number; startIndex: number }) => Promise<RowPage<Row>>;
  getRowId: (row: Row) => string | number;
}

/**
 * Reads the pages in order. A row that an insertion has moved to the next page is returned once.
 * A page without a new row ends the paging, so a server that ignores the position or overstates its count cannot loop it.
 */
export async function readAllPages<Row>({ pageSize, readPage, getRowId }: PagingOptions<Row>): Promise<Row[]> {
  const rowsById = new Map<string | number, Row>();
  let hasNextPage = true;
  for (let pageNumber = 1; hasNextPage; pageNumber += 1) {
    const previousRowCount = rowsById.size;
    const { rows, totalRowCount } = await readPage({ pageNumber, startIndex: (pageNumber - 1) * pageSize });
    for (const row of rows) {
      rowsById.set(getRowId(row), row);
    }
    hasNextPage = rowsById.size > previousRowCount && pageNumber * pageSize < totalRowCount;
  }
  return [...rowsById.values()];
}
