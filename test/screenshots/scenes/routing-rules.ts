import { createFakeStack } from '@dev/fake-services/fake-stack';

import { defineScenes } from '../define-scenes';
import type { Scene } from '../scene';
import type { StandaloneFake } from '../standalone-fake';
import { fillField, pressControl, relaunchApp, revealText, waitForDuration } from '../steps';

const url = '/routing-rules';

const SERVER_LIST_STALE_TIME_MS = 30_000;

const SECOND_MANAGER: StandaloneFake = { type: 'jellyseerr', createFake: () => createFakeStack().services.seerr };

const fillRuleOfSecondManager = [
  pressControl('routing.add'),
  fillField('routing.name', 'Anime'),
  pressControl('requestSheet.manager'),
  pressControl(/^Jellyseerr/),
  pressControl('requestSheet.server'),
  pressControl(/^Anime/),
];

function createFlaggedRuleScene(): Scene {
  let hasServers = true;
  const setHasServers = (value: boolean) => () => {
    hasServers = value;
  };
  return {
    url,
    standaloneFake: {
      type: 'seerr',
      createFake: () => createFakeStack().services.seerr,
      overrides: { '/api/v1/service/radarr': async (context, next) => (hasServers ? next() : context.json([])) },
    },
    setup: [setHasServers(true)],
    steps: [
      pressControl('routing.add'),
      fillField('routing.name', 'Anime'),
      pressControl('requestSheet.server'),
      pressControl(/^Anime/),
      pressControl('common.save'),
      revealText('routing.orderHint'),
      setHasServers(false),
      waitForDuration(SERVER_LIST_STALE_TIME_MS),
      relaunchApp(url),
      revealText('routing.serverMissing'),
    ],
  };
}

defineScenes('routing-rules', {
  list: { url },
  empty: { url, seed: ['seerr'] },
  flagged: createFlaggedRuleScene(),
  locked: { url, seed: ['seerr'], tier: 'free' },
  noService: { url, seed: ['jellyfin'] },
  form: { url, steps: [pressControl('routing.add')] },
  storedRule: { url, steps: [pressControl(/^Sci-Fi 4K/)] },
  twoManagersForm: { url, standaloneFake: SECOND_MANAGER, seed: ['seerr'], steps: fillRuleOfSecondManager },
  twoManagersList: {
    url,
    standaloneFake: SECOND_MANAGER,
    seed: ['seerr'],
    steps: [...fillRuleOfSecondManager, pressControl('common.save'), revealText('routing.orderHint')],
  },
  formErrors: { url, steps: [pressControl('routing.add'), pressControl('common.save')] },
});
