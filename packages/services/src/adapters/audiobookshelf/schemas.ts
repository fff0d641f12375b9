import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalPositiveSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';
import { descriptionSchema, yearSchema } from '../book-library/text';

export const statusSchema = z.object({ app: z.literal('audiobookshelf'), serverVersion: optionalTextSchema });

/** A podcast library does not match, and is left out. */
export const libraryListSchema = z.object({
  libraries: makeRowList(z.object({ id: z.string(), name: z.string(), mediaType: z.literal('book') })),
});

const progressSchema = z.object({
  libraryItemId: z.string(),
  isFinished: z.boolean(),
  currentTime: optionalPositiveSchema,
  duration: optionalPositiveSchema,
  ebookProgress: optionalPositiveSchema,
});
export type MediaProgress = z.infer<typeof progressSchema>;

export const userSchema = z.object({ id: z.string(), mediaProgress: makeOptionalList(progressSchema) });

export const itemSchema = z.object({
  id: z.string(),
  libraryId: z.string(),
  media: z.object({
    coverPath: optionalTextSchema,
    duration: optionalPositiveSchema,
    metadata: z.object({
      title: z.string(),
      authorName: optionalTextSchema,
      narratorName: optionalTextSchema,
      seriesName: optionalTextSchema,
      publisher: optionalTextSchema,
      publishedYear: yearSchema,
      description: descriptionSchema,
      genres: makeOptionalList(z.string()),
    }),
  }),
  userMediaProgress: makeOptional(progressSchema),
});
export type LibraryItem = z.infer<typeof itemSchema>;

export const itemPageSchema = z.object({ results: makeRowList(itemSchema), total: z.number() });

export const itemsInProgressSchema = z.object({ libraryItems: makeRowList(itemSchema) });

export const searchResultSchema = z
  .object({ book: makeRowList(z.object({ libraryItem: itemSchema })) })
  .transform(({ book }) => book.map(({ libraryItem }) => libraryItem));
