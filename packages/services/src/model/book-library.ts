import type { CursorPage, PageOptions } from './cursor-page';
import type { ImageReference } from './image';

export interface LibrarySummary {
  id: string;
  name: string;
}

/** An e-book, an audiobook or a comic. */
export interface Book {
  id: string;
  title: string;
  /** Several authors are separated by commas. */
  author?: string;
  seriesName?: string;
  cover?: ImageReference;
  /** The fraction that was read or heard, from 0 to 1. */
  progress: number;
  isFinished: boolean;
}

export interface BookDetails extends Book {
  /** Plain text. */
  description?: string;
  genres: string[];
  year?: number;
  publisher?: string;
  narrator?: string;
  pageCount?: number;
  durationSec?: number;
}

export interface BookListOptions extends PageOptions {
  libraryId: string;
  query?: string;
}

export interface BookReference {
  libraryId: string;
  bookId: string;
}

/** The optional methods are absent when the service keeps no reading progress. */
export interface BookLibrary {
  listLibraries(): Promise<LibrarySummary[]>;
  /** Without `query`, the most recently added book is first. */
  listBooks(options: BookListOptions): Promise<CursorPage<Book>>;
  getBook(reference: BookReference): Promise<BookDetails>;
  listBooksInProgress?(options: { libraryId: string }): Promise<Book[]>;
  /** `isFinished: false` also resets the progress. */
  setFinished?(options: { bookId: string; isFinished: boolean }): Promise<void>;
}
