import { createFakeAudiobookshelf } from '@test/fakes/books/fake-audiobookshelf';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { enterQuery, pressControl, revealText } from '../steps';

const url = '/books';
const server = { type: 'audiobookshelf', createServer: createFakeAudiobookshelf, url } as const;

defineScenes('books', {
  library: { url },
  details: { url, steps: [pressControl(/^Last Train to Umibe/)] },
  noMatch: { url, steps: [enterQuery('zebra'), revealText('books.noMatch.title')] },
  noService: { url, seed: ['radarr'] },
  empty: createServerScene({ ...server, createServer: () => createFakeAudiobookshelf([]) }),
  loading: createServerScene({ ...server, availability: 'hanging' }),
  error: createServerScene({ ...server, availability: 'refusing' }),
  offline: createServerScene({ ...server, isReopenedOffline: true, steps: [revealText('books.recentlyAdded')] }),
});
