import { z } from 'zod';

import { createHttpError, requireFound } from '../http/responses';
import { listLibraryTitles, QUALITY_PROFILES, saveLibraryEntry } from '../state/library';
import type { StackState } from '../state/stack-state';
import type { LibraryTitle, MediaType, Title } from '../state/title';

const qualityProfileIdSchema = z
  .int()
  .refine((profileId) => QUALITY_PROFILES.some(({ id }) => id === profileId), 'Quality Profile does not exist');

/** The editor routes change only the properties that are present. */
export const editorSchema = z.object({
  monitored: z.boolean().optional(),
  qualityProfileId: qualityProfileIdSchema.optional(),
  rootFolderPath: z.string().optional(),
});

/** `PUT` replaces the whole resource, so it requires `path` and an absent `monitored` means false. */
export const updateSchema = z.object({
  monitored: z.boolean().default(false),
  qualityProfileId: qualityProfileIdSchema,
  path: z.string().min(1),
});

export const addSchema = updateSchema.omit({ path: true }).extend({ rootFolderPath: z.string().min(1) });

export function saveTitleSettings(
  state: StackState,
  title: Title,
  settings: z.infer<typeof editorSchema>,
): LibraryTitle {
  const { monitored, qualityProfileId, rootFolderPath } = settings;
  return saveLibraryEntry(state, title, { isMonitored: monitored, qualityProfileId, rootFolderPath });
}

/** Returns `title`, or ends the request with a validation error on `propertyName` if it is unknown or already added. */
export function requireAddableTitle(title: Title | undefined, propertyName: string): Title {
  if (title && !title.libraryEntry) {
    return title;
  }

  const noun = title?.mediaType === 'movie' ? 'movie' : 'series';
  const errorMessage = title ? `This ${noun} has already been added` : 'A title with this ID was not found';
  throw createHttpError(400, [{ propertyName, errorMessage, severity: 'error' }]);
}

export function getLibraryTitle(state: StackState, mediaType: MediaType, id: number | undefined): LibraryTitle {
  return requireFound(listLibraryTitles(state, mediaType).find(({ libraryEntry }) => libraryEntry.id === id));
}
