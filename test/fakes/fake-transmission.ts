import { createHash, randomUUID } from 'node:crypto';

import { remove } from 'es-toolkit/array/remove';
import { Hono } from 'hono';
import { z } from 'zod';

const SESSION_ID_HEADER = 'X-Transmission-Session-Id';
const RECENTLY_ACTIVE_MS = 60_000;

const DEFAULT_FIELDS = {
  status: 4,
  error: 0,
  sizeWhenDone: 8_589_934_592,
  percentDone: 0.4123,
  rateDownload: 12_582_912,
  eta: 401,
  doneDate: 0,
  activityDate: 1_799_000_600,
  startDate: 1_799_000_000,
  errorString: '',
  labels: ['radarr'],
  downloadDir: '/data/torrents/radarr',
  metadataPercentComplete: 1,
  peersConnected: 24,
  peersSendingToUs: 17,
  desiredAvailable: 5_048_304_560,
  uploadRatio: 0.1234,
  rateUpload: 245_760,
  isPrivate: false,
};

const rpcRequestSchema = z.object({
  method: z.string(),
  arguments: z.looseObject({
    ids: z.unknown().optional(),
    fields: z.array(z.string()).optional(),
    format: z.string().optional(),
  }),
});

type RpcRequest = z.infer<typeof rpcRequestSchema>;
type TorrentFields = Record<string, unknown>;

export interface FakeTransmissionOptions {
  version?: string;
  /** The password of the user "admin". Without one, the daemon needs no credential. */
  password?: string;
  rpcPath?: string;
}

export interface FakeTransmission {
  app: Hono;
  /** The requests that the daemon executed. */
  calls: RpcRequest[];
  /** Adds the torrent `name`, or changes its fields. */
  putTorrent: (name: string, fields?: TorrentFields) => void;
  removeTorrent: (name: string) => void;
  /** Changes the session id, reassigns the numeric ids and clears the list of removals. */
  restart: () => void;
}

export function createFakeTransmission(options: FakeTransmissionOptions = {}): FakeTransmission {
  const { version = '4.0.6 (38c164933e)', password, rpcPath = '/transmission/rpc' } = options;
  const app = new Hono();
  const calls: RpcRequest[] = [];
  let torrents: { id: number; name: string; fields: TorrentFields; changedAtMs: number }[] = [];
  let removals: { id: number; changedAtMs: number }[] = [];
  let sessionId = randomUUID();
  let lastTorrentId = 0;

  function getTorrents({ ids, fields: fieldNames = [], format }: RpcRequest['arguments']): object {
    const isDelta = ids === 'recently-active';
    const isRecent = ({ changedAtMs }: { changedAtMs: number }) => Date.now() - changedAtMs <= RECENTLY_ACTIVE_MS;
    const records = (isDelta ? torrents.filter(isRecent) : torrents).map(({ id, name, fields }): TorrentFields => {
      return { id, name, hashString: createHash('sha1').update(name).digest('hex'), ...DEFAULT_FIELDS, ...fields };
    });
    const table = [fieldNames, ...records.map((record) => fieldNames.map((fieldName) => record[fieldName]))];
    return {
      torrents: format === 'table' ? table : records,
      removed: isDelta ? removals.filter(isRecent).map(({ id }) => id) : undefined,
    };
  }

  app.use(async (context, next) => {
    const isAuthorised =
      !password ||
      context.req.header('Authorization') === `Basic ${Buffer.from(`admin:${password}`).toString('base64')}`;
    return isAuthorised
      ? next()
      : context.html('<h1>401: Unauthorized</h1>', 401, { 'WWW-Authenticate': 'Basic realm="Transmission"' });
  });

  app.post(rpcPath, async (context) => {
    if (context.req.header(SESSION_ID_HEADER) !== sessionId) {
      return context.html('<h1>409: Conflict</h1>', 409, { [SESSION_ID_HEADER]: sessionId });
    }
    const call = rpcRequestSchema.parse(await context.req.json());
    calls.push(call);
    if (call.method === 'torrent-get') {
      return context.json({ result: 'success', arguments: getTorrents(call.arguments) });
    }
    if (call.method === 'torrent-add') {
      const hashString = createHash('sha1').update(JSON.stringify(call.arguments)).digest('hex');
      return context.json({ result: 'success', arguments: { 'torrent-added': { hashString } } });
    }
    return context.json({ result: 'success', arguments: call.method === 'session-get' ? { version } : {} });
  });

  return {
    app,
    calls,
    putTorrent: (name, fields = {}) => {
      const torrent = torrents.find((candidate) => candidate.name === name);
      if (torrent) {
        Object.assign(torrent, { fields: { ...torrent.fields, ...fields }, changedAtMs: Date.now() });
      } else {
        lastTorrentId += 1;
        const addedDate = Math.floor(Date.now() / 1000);
        torrents.push({ id: lastTorrentId, name, fields: { addedDate, ...fields }, changedAtMs: Date.now() });
      }
    },
    removeTorrent: (name) => {
      const removedTorrents = remove(torrents, (torrent) => torrent.name === name);
      removals.push(...removedTorrents.map(({ id }) => ({ id, changedAtMs: Date.now() })));
    },
    restart: () => {
      torrents = torrents.map((torrent, index) => ({ ...torrent, id: index + 1, changedAtMs: Date.now() }));
      lastTorrentId = torrents.length;
      removals = [];
      sessionId = randomUUID();
    },
  };
}
