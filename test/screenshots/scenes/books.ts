import { createFakeAudiobookshelf } from '@test/fakes/books/fake-audiobookshelf';

import { defineScenes } from '../define-scenes';
import { createArtworkHandler, type StandaloneFake } from '../standalone-fake';
import { enterQuery, pressControl, reopenOffline, revealText, setAvailability } from '../steps';

const url = '/books';
const standaloneFake: StandaloneFake = { type: 'audiobookshelf', createFake: createFakeAudiobookshelf };

defineScenes('books', {
  library: { url },
  details: { url, steps: [pressControl(/^Last Train to Umibe/)] },
  noMatch: { url, steps: [enterQuery('zebra'), revealText('books.noMatch.title')] },
  noService: { url, seed: ['radarr'] },
  empty: { url, standaloneFake: { ...standaloneFake, createFake: () => createFakeAudiobookshelf([]) } },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake, setup: [setAvailability('refusing')] },
  offline: {
    url,
    standaloneFake: { ...standaloneFake, overrides: { '/api/items/:id/cover': createArtworkHandler('posters') } },
    steps: reopenOffline(),
  },
});
