import { createFakePihole } from '@test/fakes/dns/fake-pihole';

import { defineScenes } from '../define-scenes';
import { sendServerError, type StandaloneFake } from '../standalone-fake';
import { pressControl, reopenOffline, revealText, setAvailability, waitForText } from '../steps';

const url = '/dns';
const standaloneFake: StandaloneFake = { type: 'pihole', createFake: createFakePihole };
const EMPTY_STATS = {
  queries: { total: 0, blocked: 0 },
  clients: { active: 0 },
  gravity: { domains_being_blocked: 84_210 },
  history: [],
  domains: [],
};

const sendEmptyStats = () => Response.json(EMPTY_STATS);

defineScenes('dns', {
  blocking: { url },
  secondServer: { url, steps: [pressControl(/^AdGuard/)] },
  topDomains: { url, steps: [revealText('dns.domains.allowed')] },
  paused: {
    url,
    steps: [pressControl(/\b15\smin/i), revealText('dns.pause.remaining')],
  },
  disabled: { url, steps: [pressControl('dns.blocking'), revealText('dns.status.disabled.title')] },
  pauseAllMenu: { url, steps: [pressControl('dns.all.pause')] },
  empty: {
    url,
    standaloneFake: {
      ...standaloneFake,
      overrides: { '/api/stats/*': sendEmptyStats, '/api/history': sendEmptyStats },
    },
    steps: [waitForText('dns.queries.empty')],
  },
  loading: { url, standaloneFake, setup: [setAvailability('hanging')], isLoading: true },
  error: {
    url,
    standaloneFake: {
      ...standaloneFake,
      overrides: {
        '/api/dns/blocking': sendServerError,
        '/api/stats/*': sendServerError,
        '/api/history': sendServerError,
      },
    },
  },
  offline: { url, standaloneFake, steps: [waitForText('dns.domains.blocked'), ...reopenOffline()] },
  noService: { url, seed: ['jellyfin'] },
});
