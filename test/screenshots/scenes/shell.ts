import { defineScenes } from '../define-scenes';
import { pressControl, waitForContent, waitForText } from '../steps';

defineScenes('shell', {
  onboarding: { seed: null },
  toast: {
    url: '/requests',
    steps: [
      waitForContent,
      pressControl('requests.approve'),
      waitForText(['requests.approve.done', { title: 'The Gilt' }]),
    ],
  },
  toastAboveSheet: {
    url: '/downloads',
    steps: [
      pressControl(/^The Long Burn/),
      pressControl('downloads.action.reannounce'),
      waitForText(['downloads.action.reannounce.started', { service: 'qBittorrent' }]),
    ],
  },
  notFound: { url: '/no-such-route' },
});
