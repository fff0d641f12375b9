import { omit } from 'es-toolkit/object/omit';
import { Hono } from 'hono';

const API_KEY = 'sabnzbd-api-key';
const VERSION = '5.2.1';
const LAST_HISTORY_UPDATE = 7;
const ACTION_MODES = ['addurl', 'change_cat', 'config', 'history', 'pause', 'queue', 'resume', 'retry'];

const QUEUE = {
  version: VERSION,
  paused: false,
  kbpersec: '2048.00',
  speedlimit_abs: '0',
  diskspace1: '80.00',
  diskspace2: '500.00',
};
const QUEUE_SLOT = {
  filename: 'Ringfall.2026',
  status: 'Downloading',
  priority: 'Normal',
  labels: [],
  cat: '*',
  mb: '1000.00',
  mbleft: '600.00',
};
const HISTORY_SLOT = {
  name: 'Ringfall.2026',
  status: 'Completed',
  fail_message: '',
  category: '*',
  bytes: 1000,
  downloaded: 1000,
  storage: '',
  completed: 1_799_000_000,
};

/** Each object overrides the fields of a typical one. Jobs are numbered "queue-1", "history-1" and so on. */
export interface FakeSabnzbdOptions {
  queue?: object;
  queueSlots?: object[];
  historySlots?: object[];
}

/** Serves fixed lists, and records the parameters of every action in `actions`. */
export function createFakeSabnzbd({ queue, queueSlots = [], historySlots = [] }: FakeSabnzbdOptions = {}) {
  const app = new Hono();
  const actions: object[] = [];

  function getHistoryPage({ start = '0', limit = '10', failed_only }: Record<string, string | undefined>): object {
    const slots = historySlots
      .map((slot, index) => ({ ...HISTORY_SLOT, nzo_id: `history-${index + 1}`, ...slot }))
      .filter(({ status }) => failed_only !== '1' || status === 'Failed');
    return {
      slots: slots.slice(Number(start), Number(start) + Number(limit)),
      noofslots: slots.length,
      last_history_update: LAST_HISTORY_UPDATE,
    };
  }

  function handleCall(query: Record<string, string | undefined>): object {
    const { mode = '', name } = query;
    if (mode === 'queue' && !name) {
      const slots = queueSlots.map((slot, index) => ({ ...QUEUE_SLOT, nzo_id: `queue-${index + 1}`, ...slot }));
      return { queue: { ...QUEUE, ...queue, slots } };
    }
    if (mode === 'history' && !name) {
      const hasChanged = Number(query.last_history_update) !== LAST_HISTORY_UPDATE;
      return { history: hasChanged && getHistoryPage(query) };
    }
    if (mode === 'get_cats') {
      return { categories: ['*', 'movies', 'tv'] };
    }
    actions.push(omit(query, ['apikey', 'output']));
    return ACTION_MODES.includes(mode) ? { status: true } : { status: false, error: 'not implemented' };
  }

  app.get('/api', (context) => {
    const query = context.req.query();
    if (query.mode === 'version') {
      return context.json({ version: VERSION });
    }
    return query.apikey === API_KEY ? context.json(handleCall(query)) : context.text('API Key Incorrect', 403);
  });

  return { app, actions, credentials: { apiKey: API_KEY } };
}
