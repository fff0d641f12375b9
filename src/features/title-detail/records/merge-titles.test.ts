import { createLibraryTitle } from '@test/factories/media-server';

import { completeIdentity, mergeTitles } from './merge-titles';

test('completes an identity without replacing a known id', () => {
  const identity = completeIdentity({ mediaType: 'tv', tmdbId: 1 }, [{ mediaType: 'tv', tmdbId: 2, tvdbId: 3 }]);

  expect(identity).toEqual({ mediaType: 'tv', tmdbId: 1, tvdbId: 3 });
});

test('takes each field from the first title that has it', () => {
  const titles = [createLibraryTitle({ year: 1995 }), createLibraryTitle({ year: 1996, genres: ['Drama'] })];

  expect(mergeTitles(titles)).toMatchObject({ year: 1995, genres: ['Drama'] });
});

test('keeps the poster of the preview', () => {
  const preview = createLibraryTitle({ poster: { kind: 'bundled', name: 'preview' } });
  const loadedTitle = createLibraryTitle({ poster: { kind: 'bundled', name: 'loaded' } });

  expect(mergeTitles([loadedTitle, preview], preview)?.poster).toBe(preview.poster);
});
