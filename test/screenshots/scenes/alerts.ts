import { defineScenes } from '../define-scenes';
import { fillField, pressControl, revealText, type Step } from '../steps';

const url = '/settings/alerts';
const enableRelay = [pressControl('alerts.transport.relay'), pressControl('common.save')];
const openSources = [...enableRelay, pressControl('alerts.sources')];

// The fake Radarr answers that it has no such route.
const fillWrongAddress: Step = (context) =>
  fillField('alerts.ntfy.url', context.fakeServices.services.radarr.url)(context);

defineScenes('alerts', {
  bell: { url: '/' },
  inbox: { url: '/alerts' },
  inboxOff: { url: '/alerts', seed: ['radarr'] },
  inboxEmpty: {
    url: '/alerts',
    seed: ['radarr'],
    steps: [
      pressControl('alerts.off.action'),
      ...enableRelay,
      revealText('alerts.status'),
      pressControl('common.back'),
      revealText('alerts.empty.title'),
    ],
  },
  settingsOff: { url },
  relay: { url, steps: [...enableRelay, revealText('alerts.status.connected')] },
  invalidLimit: {
    url,
    steps: [
      fillField('alerts.threshold.temperature', '20'),
      pressControl('common.save'),
      revealText('alerts.threshold.note'),
    ],
  },
  ntfyDown: {
    url,
    seed: ['radarr'],
    steps: [
      pressControl('alerts.transport.ntfy'),
      fillWrongAddress,
      pressControl('common.save'),
      revealText('alerts.late.title'),
    ],
  },
  permissionDenied: {
    url: `${url}?notifications=denied`,
    steps: [...enableRelay, revealText('alerts.permission.title')],
  },
  sources: { url, steps: openSources },
  sourceResults: {
    url,
    steps: [...openSources, pressControl('alerts.sources.relay.action'), revealText('common.done')],
  },
});
