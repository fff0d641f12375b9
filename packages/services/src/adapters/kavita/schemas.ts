import { z } from '@media-control/tree-shaken/zod';

import { makeOptionalList, makeRowList, optionalPositiveSchema } from '../../parsing/tolerant-schemas';
import { descriptionSchema } from '../book-library/text';

const idSchema = z.number().transform(String);
const nameListSchema = makeOptionalList(z.object({ name: z.string() }).transform(({ name }) => name));

export const libraryListSchema = makeRowList(z.object({ id: idSchema, name: z.string() }));

export const seriesSchema = z.object({
  id: idSchema,
  name: z.string(),
  pages: optionalPositiveSchema,
  pagesRead: z.number().catch(0),
});
export type Series = z.infer<typeof seriesSchema>;

export const seriesListSchema = makeRowList(seriesSchema);

export const paginationSchema = z.object({ totalItems: z.number() });

export const seriesMetadataSchema = z.object({
  summary: descriptionSchema,
  releaseYear: optionalPositiveSchema,
  genres: makeOptionalList(z.object({ title: z.string() }).transform(({ title }) => title)),
  writers: nameListSchema,
  publishers: nameListSchema,
});
export type SeriesMetadata = z.infer<typeof seriesMetadataSchema>;
