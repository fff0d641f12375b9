import { range } from 'es-toolkit/math/range';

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
const BUCKET_DURATION_SEC = 600;
const DAY_HISTORY = range(144).map((index) => ({
  timestamp: Date.parse('2027-01-09T00:05Z') / 1000 + index * BUCKET_DURATION_SEC,
  total: index % 4,
  blocked: Number(index % 4 === 3),
}));

const sendEmptyStats = () => Response.json(EMPTY_STATS);
const sendDayHistory = () => Response.json({ history: DAY_HISTORY });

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
  offline: {
    url,
    standaloneFake: { ...standaloneFake, overrides: { '/api/history': sendDayHistory } },
    steps: [waitForText('dns.domains.blocked'), ...reopenOffline()],
  },
  noService: { url, seed: ['jellyfin'] },
});
