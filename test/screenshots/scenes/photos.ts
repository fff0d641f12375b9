import { createFakeImmich } from '@test/fakes/fake-immich';

import { defineScenes } from '../define-scenes';
import { createArtworkHandler, type StandaloneFake } from '../standalone-fake';
import { pressControl, reopenOffline, setAvailability } from '../steps';

const url = '/photos';
const standaloneFake: StandaloneFake = { type: 'immich', createFake: createFakeImmich };

defineScenes('photos', {
  timeline: { url },
  albums: { url, steps: [pressControl('photos.view.albums')] },
  album: { url, steps: [pressControl('photos.view.albums'), pressControl(/^Kyoto/)] },
  viewer: { url, steps: [pressControl(/Lisbon/)] },
  noService: { url, seed: ['radarr'] },
  empty: { url, standaloneFake: { ...standaloneFake, createFake: () => createFakeImmich({ assetCount: 0 }) } },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake, setup: [setAvailability('refusing')] },
  offline: {
    url,
    standaloneFake: {
      ...standaloneFake,
      overrides: { '/api/assets/:id/thumbnail': createArtworkHandler('backdrops') },
    },
    steps: reopenOffline(),
  },
});
