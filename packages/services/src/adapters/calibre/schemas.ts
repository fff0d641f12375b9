import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeOptionalList, optionalTextSchema } from '../../parsing/tolerant-schemas';
import { descriptionSchema, yearSchema } from '../book-library/text';

export const libraryInfoSchema = z.object({
  library_map: z.record(z.string(), z.string()),
  default_library: z.string(),
});

export const searchResultSchema = z.object({ total_num: z.number(), book_ids: z.array(z.number().transform(String)) });

export const bookSchema = z.object({
  title: z.string(),
  authors: makeOptionalList(z.string()),
  series: optionalTextSchema,
  publisher: optionalTextSchema,
  pubdate: yearSchema,
  comments: descriptionSchema,
  tags: makeOptionalList(z.string()),
});
export type CalibreBook = z.infer<typeof bookSchema>;

/** A book that the user may not see is null. */
export const booksByIdSchema = z.record(z.string(), makeOptional(bookSchema));
