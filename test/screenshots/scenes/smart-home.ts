import { createFakeHomeAssistant, createSwitchStates } from '@test/fakes/fake-home-assistant';

import { defineScenes } from '../define-scenes';
import type { StandaloneFake } from '../standalone-fake';
import { enterQuery, pressControl, reopenOffline, setAvailability, waitForText } from '../steps';

const url = '/smart-home';
const standaloneFake: StandaloneFake = {
  type: 'home-assistant',
  createFake: () => createFakeHomeAssistant({ states: createSwitchStates(6) }),
};

defineScenes('smart-home', {
  allRooms: { url },
  climate: { url, steps: [pressControl(/^Kitchen/)] },
  cover: { url, steps: [pressControl(/^Bedroom/)] },
  unlockDialog: { url, steps: [pressControl(/^Hall/), pressControl(/^Front door/)] },
  noMatch: { url, steps: [pressControl('common.search'), enterQuery('sauna')] },
  empty: {
    url,
    standaloneFake: { ...standaloneFake, createFake: createFakeHomeAssistant },
    steps: [waitForText('smartHome.empty.title')],
  },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: { url, standaloneFake, setup: [setAvailability('refusing')] },
  offline: { url, standaloneFake, steps: [waitForText(/^Plug/), ...reopenOffline()] },
  noService: { url, seed: ['radarr'] },
});
