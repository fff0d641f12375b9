import { createFakePihole } from '@test/fakes/dns/fake-pihole';

import { defineScenes } from '../define-scenes';
import {
  addStandaloneFake,
  overrideRoutes,
  reopenWithoutStandaloneFake,
  sendNoResponse,
  sendServerError,
} from '../standalone-fake-steps';
import { pressControl, revealText } from '../steps';

const url = '/dns';
const DATA_PATHS = ['/api/dns/blocking', '/api/stats/*', '/api/history'];
const EMPTY_STATS = {
  queries: { total: 0, blocked: 0 },
  clients: { active: 0 },
  gravity: { domains_being_blocked: 84_210 },
  history: [],
  domains: [],
};

defineScenes('dns', {
  blocking: { url },
  secondServer: { url, steps: [pressControl(/^AdGuard/)] },
  topDomains: { url, steps: [revealText('dns.domains.allowed')] },
  paused: {
    url,
    steps: [pressControl(['dns.pause.action', { durationMinutes: 15 }]), revealText('dns.pause.remaining')],
  },
  disabled: { url, steps: [pressControl('dns.blocking'), revealText('dns.status.disabled.title')] },
  pauseAllMenu: { url, steps: [pressControl('dns.all.pause')] },
  empty: {
    url,
    seed: ['jellyfin'],
    steps: addStandaloneFake(
      createFakePihole(),
      overrideRoutes(['/api/stats/*', '/api/history'], () => Response.json(EMPTY_STATS)),
    ),
  },
  loading: {
    url,
    seed: ['jellyfin'],
    steps: addStandaloneFake(createFakePihole(), overrideRoutes(DATA_PATHS, sendNoResponse)),
    isLoading: true,
  },
  error: {
    url,
    seed: ['jellyfin'],
    steps: addStandaloneFake(createFakePihole(), overrideRoutes(DATA_PATHS, sendServerError)),
  },
  offline: {
    url,
    seed: ['jellyfin'],
    steps: [...addStandaloneFake(createFakePihole()), ...reopenWithoutStandaloneFake()],
  },
  noService: { url, seed: ['jellyfin'] },
});
