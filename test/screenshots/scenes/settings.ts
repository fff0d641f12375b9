import { defineScenes } from '../define-scenes';
import { pressControl, relaunchApp, revealText, setAvailability } from '../steps';

const url = '/settings';

defineScenes('settings', {
  sample: { url },
  connected: {
    url,
    seed: 'all',
    setup: [setAvailability('refusing', ['sonarr'])],
    steps: [revealText('serviceForm.status.unreachable')],
  },
  lastSeen: {
    url,
    seed: ['jellyfin'],
    steps: [
      revealText('serviceForm.status.ok'),
      setAvailability('refusing'),
      relaunchApp(),
      revealText('serviceForm.status.unreachable'),
    ],
  },
  freeTier: { url, seed: ['jellyfin'], tier: 'free', steps: [revealText('serviceForm.status.ok')] },
  trueBlack: { url, seed: ['jellyfin'], steps: [pressControl('settings.theme'), pressControl('settings.theme.black')] },
  themeMenu: { url, seed: ['jellyfin'], steps: [pressControl('settings.theme')] },
});
