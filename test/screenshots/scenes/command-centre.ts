import { createFakeUnraid } from '@test/fakes/fake-unraid';
import { createFakeUptimeKuma } from '@test/fakes/fake-uptime-kuma';

import { defineScenes } from '../define-scenes';
import { createServerScene } from '../server-steps';
import { pressControl } from '../steps';

const unraid = { type: 'unraid', createServer: createFakeUnraid } as const;
const uptimeKuma = { type: 'uptime-kuma', createServer: createFakeUptimeKuma, url: '/uptime' } as const;

defineScenes('command-centre', {
  overview: { url: '/command' },
  noService: { url: '/command', seed: ['radarr'] },
  hostStats: { url: '/command', steps: [pressControl(/^atlas/)] },
  hostStatsNoService: { url: '/host-stats', seed: ['radarr'] },
  uptime: { url: '/uptime' },
  loading: createServerScene({ ...unraid, url: '/command', availability: 'hanging' }),
  error: createServerScene({ ...unraid, url: '/command', availability: 'refusing' }),
  hostStatsLoading: createServerScene({ ...unraid, url: '/host-stats', availability: 'hanging' }),
  uptimeEmpty: createServerScene(uptimeKuma),
});
