import { createFakeHomeAssistant } from '@test/fakes/fake-home-assistant';

import { defineScenes } from '../define-scenes';
import type { StandaloneFake } from '../standalone-fake';
import { enterQuery, pressControl, setAvailability } from '../steps';

const url = '/smart-home';
const standaloneFake: StandaloneFake = { type: 'home-assistant', createFake: createFakeHomeAssistant };

defineScenes('smart-home', {
  allRooms: { url },
  climate: { url, steps: [pressControl(/^Kitchen/)] },
  cover: { url, steps: [pressControl(/^Bedroom/)] },
  unlockDialog: { url, steps: [pressControl(/^Hall/), pressControl(/^Front door/)] },
  noMatch: { url, steps: [pressControl('common.search'), enterQuery('sauna')] },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake, setup: [setAvailability('refusing')] },
  noService: { url, seed: ['radarr'] },
});
