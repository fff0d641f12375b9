import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { descriptionSchema, yearSchema } from '../book-library/text';

export const libraryListSchema = makeRowList(z.object({ id: z.string(), name: z.string() }));

export const bookSchema = z.object({
  id: z.string(),
  seriesTitle: optionalTextSchema,
  oneshot: flagSchema,
  media: z.object({ pagesCount: optionalPositiveSchema }),
  metadata: z.object({
    title: z.string(),
    summary: descriptionSchema,
    releaseDate: yearSchema,
    authors: makeOptionalList(z.object({ name: z.string(), role: z.string() })),
    tags: makeOptionalList(z.string()),
  }),
  readProgress: makeOptional(z.object({ page: z.number(), completed: z.boolean() })),
});
export type KomgaBook = z.infer<typeof bookSchema>;

export const bookPageSchema = z.object({ content: makeRowList(bookSchema), totalElements: z.number() });
