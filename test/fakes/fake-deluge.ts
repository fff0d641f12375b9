import { pick } from 'es-toolkit/object/pick';
import { getCookie, setCookie } from 'hono/cookie';
import { z } from 'zod';

import { createFakeJsonRpc } from './fake-json-rpc';
import { NON_ASCII_PASSWORD } from './non-ascii-password';

const SESSION_ID = 'session-1';

const TORRENT: Record<string, unknown> = {
  name: 'Ringfall.2026',
  state: 'Downloading',
  message: 'OK',
  is_finished: false,
  progress: 40,
  total_size: 1000,
  total_wanted: 1000,
  total_remaining: 600,
  download_payload_rate: 0,
  eta: 0,
  time_since_download: -1,
  completed_time: 0,
  tracker_status: 'Announce OK',
};

export interface FakeDelugeOptions {
  /** Each overrides the fields of a typical torrent. Their info hashes are "a1", "a2" and so on. */
  torrents?: object[];
  /** Absent while the Label plugin is disabled. */
  labels?: string[];
  isSessionPaused?: boolean;
  isDaemonRunning?: boolean;
}

type Methods = Record<string, (params: unknown[]) => unknown>;

function createDaemonMethods({ torrents = [], labels, isSessionPaused = false }: FakeDelugeOptions): Methods {
  const actionNames = [
    'pause_torrents',
    'resume_torrents',
    'resume_session',
    'remove_torrent',
    'set_config',
    'force_reannounce',
    'force_recheck',
  ];
  return {
    'daemon.get_version': () => '2.2.0',
    'core.get_enabled_plugins': () => (labels ? ['Label'] : []),
    'core.is_session_paused': () => isSessionPaused,
    'core.get_config_value': () => -1,
    'core.get_free_space': () => -1,
    'core.add_torrent_url': () => `a${torrents.length + 1}`,
    'core.get_torrents_status': ([, keys]) =>
      Object.fromEntries(
        torrents.map((torrent, index) => [
          `a${index + 1}`,
          pick<typeof TORRENT, string>({ ...TORRENT, ...torrent }, z.array(z.string()).parse(keys)),
        ]),
      ),
    ...Object.fromEntries(actionNames.map((name) => [`core.${name}`, () => null])),
    ...(labels && { 'label.get_labels': () => labels, 'label.add': () => null, 'label.set_torrent': () => null }),
  };
}

/** A web interface that knows the daemon's methods only after web.connect. Every reply has status 200. */
export function createFakeDeluge(options: FakeDelugeOptions = {}) {
  let daemonMethods: Methods | undefined;
  const webMethods: Methods = {
    'auth.check_session': () => false,
    'auth.login': ([password]) => password === NON_ASCII_PASSWORD,
    'web.connected': () => daemonMethods !== undefined,
    'web.get_hosts': () => [['host-1', '127.0.0.1', 58_846, 'localclient']],
    'web.connect': ([hostId]) => {
      daemonMethods =
        hostId === 'host-1' && options.isDaemonRunning !== false ? createDaemonMethods(options) : undefined;
      return daemonMethods ? Object.keys(daemonMethods) : null;
    },
  };

  const server = createFakeJsonRpc('/json', ({ method, params }, context) => {
    const runMethod = webMethods[method] ?? daemonMethods?.[method];
    if (!runMethod) {
      return context.json({ result: null, error: { code: 2, message: 'Unknown method' } });
    }
    if (!method.startsWith('auth.') && getCookie(context, '_session_id') !== SESSION_ID) {
      return context.json({ result: null, error: { code: 1, message: 'Not authenticated' } });
    }
    const result = runMethod(params);
    if (method === 'auth.login' && result === true) {
      setCookie(context, '_session_id', SESSION_ID, { path: '/json' });
    }
    return context.json({ result, error: null });
  });

  return { ...server, credentials: { password: NON_ASCII_PASSWORD } };
}
