import { createFakeImmich } from '@test/fakes/fake-immich';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { pressControl, revealText } from '../steps';

const url = '/photos';
const server = { type: 'immich', createServer: createFakeImmich, url } as const;

defineScenes('photos', {
  timeline: { url },
  albums: { url, steps: [pressControl('photos.view.albums')] },
  album: { url, steps: [pressControl('photos.view.albums'), pressControl(/^Kyoto/)] },
  viewer: { url, steps: [pressControl(/Lisbon/)] },
  noService: { url, seed: ['radarr'] },
  empty: createServerScene({ ...server, createServer: () => createFakeImmich({ assetCount: 0 }) }),
  loading: createServerScene({ ...server, availability: 'hanging' }),
  error: createServerScene({ ...server, availability: 'refusing' }),
  offline: createServerScene({ ...server, isReopenedOffline: true, steps: [revealText(/2027/)] }),
});
