import { defineScenes } from '../define-scenes';
import { pressControl } from '../steps';

defineScenes('command-centre', {
  overview: { url: '/command' },
  noService: { url: '/command', seed: ['radarr'] },
  hostStats: { url: '/command', steps: [pressControl(/^atlas/)] },
  hostStatsNoService: { url: '/host-stats', seed: ['radarr'] },
  uptime: { url: '/uptime' },
});
