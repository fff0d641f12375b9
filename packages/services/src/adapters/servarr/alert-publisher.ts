import { INBOX_LINK } from '@media-control/companion-protocol/alert-links';
import { z } from '@media-control/tree-shaken/zod';
import { trimEnd } from 'es-toolkit/string/trimEnd';

import { SERVICE_MESSAGE_TAG } from '../../alerts/ntfy';
import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { AlertPublisher, AlertTarget } from '../../model/alerts';
import { flagSchema, makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';

const CONNECTION_NAME = 'Media Control';
const IMPLEMENTATIONS = { webhook: 'Webhook', ntfy: 'Ntfy' };
const POST_METHOD = 1;
// An ntfy connection without a `serverUrl` publishes there.
const DEFAULT_NTFY_URL = 'https://ntfy.sh';

const connectionSchema = z.object({
  name: z.string().catch(''),
  implementation: z.string(),
  configContract: z.string(),
  supportsOnImportComplete: flagSchema,
  fields: z.array(z.object({ name: z.string(), value: z.unknown().optional() })),
});

const destinationSchema = z.object({
  url: z.string().catch(''),
  serverUrl: z.string().min(1).catch(DEFAULT_NTFY_URL),
  topics: z.array(z.string()).catch([]),
});

type Connection = z.infer<typeof connectionSchema>;

function isConnectedTo({ fields }: Connection, target: AlertTarget): boolean {
  const { url, serverUrl, topics } = destinationSchema.parse(
    Object.fromEntries(fields.map(({ name, value }) => [name, value])),
  );
  return target.kind === 'webhook'
    ? url === target.url
    : trimEnd(serverUrl, '/') === target.url && topics.includes(target.topic);
}

function getFieldValues(target: AlertTarget): Record<string, unknown> {
  if (target.kind === 'webhook') {
    return { url: target.url, method: POST_METHOD, username: target.username, password: target.password };
  }
  const { url, token, topic } = target;
  return { serverUrl: url, accessToken: token, topics: [topic], tags: [SERVICE_MESSAGE_TAG], clickUrl: INBOX_LINK };
}

/** The server refuses a name that another connection has. */
function findUnusedName(connections: Connection[]): string {
  const usedNames = connections.map(({ name }) => name);
  let name = CONNECTION_NAME;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) {
    name = `${CONNECTION_NAME} ${suffix}`;
  }
  return name;
}

export function createAlertPublisher(api: ServarrApi): AlertPublisher {
  const listConnections = (path: string): Promise<Connection[]> =>
    api.requestJson(makeRowList(connectionSchema), { path });

  return {
    async addAlertConnection(target) {
      const connections = await listConnections('/notification');
      if (connections.some((connection) => isConnectedTo(connection, target))) {
        return 'alreadyPresent';
      }
      const templates = await listConnections('/notification/schema');
      const template = templates.find(({ implementation }) => implementation === IMPLEMENTATIONS[target.kind]);
      if (!template) {
        return 'unsupported';
      }

      const fieldValues = getFieldValues(target);
      const json = {
        name: findUnusedName(connections),
        implementation: template.implementation,
        configContract: template.configContract,
        fields: template.fields.map(({ name, value }) => ({ name, value: fieldValues[name] ?? value })),
        tags: [],
        onManualInteractionRequired: true,
        // `onImportComplete` fires once for a season pack, and `onDownload` once for each of its files.
        ...(template.supportsOnImportComplete ? { onImportComplete: true } : { onDownload: true, onUpgrade: true }),
      };
      // The server sends a test event to the target before it answers.
      await api.sendRequest({
        method: 'POST',
        path: '/notification',
        json,
        requiresResponseBody: true,
        timeoutMs: LONG_TIMEOUT_MS,
      });
      return 'created';
    },
  };
}
