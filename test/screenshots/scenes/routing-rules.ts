import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { fillField, pressControl, relaunchApp, revealText, waitForDuration } from '../steps';

const url = '/routing-rules';

const SERVER_LIST_STALE_TIME_MS = 30_000;

function createFlaggedRuleScene() {
  let hasServers = true;
  const createServer = () => {
    hasServers = true;
    const { app, credentials } = createFakeStack().services.seerr;
    const overrides = new Hono().get('/api/v1/service/radarr', async (context, next) =>
      hasServers ? next() : context.json([]),
    );
    return { credentials, app: overrides.route('/', app) };
  };
  const removeServers = () => {
    hasServers = false;
  };
  return createServerScene({
    type: 'seerr',
    createServer,
    url,
    steps: [
      pressControl('routing.add'),
      fillField('routing.name', 'Anime'),
      pressControl('requestSheet.server'),
      pressControl(/^Anime/),
      pressControl('common.save'),
      revealText('routing.orderHint'),
      removeServers,
      waitForDuration(SERVER_LIST_STALE_TIME_MS),
      relaunchApp(url),
      revealText('routing.serverMissing'),
    ],
  });
}

defineScenes('routing-rules', {
  list: { url },
  empty: { url, seed: ['seerr'] },
  flagged: createFlaggedRuleScene(),
  locked: { url, seed: ['seerr'], tier: 'free' },
  noService: { url, seed: ['jellyfin'] },
  form: { url, steps: [pressControl('routing.add')] },
  formErrors: { url, steps: [pressControl('routing.add'), pressControl('common.save')] },
});
