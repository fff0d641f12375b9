import { formatAlertLink, parseAlertLink } from '@media-control/companion-protocol/alert-links';
import type { NtfyTarget } from '@media-control/companion-protocol/alert-relay';
import { type Alert, alertSchema } from '@media-control/companion-protocol/alerts';
import { z } from '@media-control/tree-shaken/zod';
import { compact } from 'es-toolkit/array/compact';
import { attempt } from 'es-toolkit/util/attempt';

import { createHttpClient, type HttpClient } from '../http/http-client';
import type { HttpTransport } from '../http/http-transport';
import { ServiceError } from '../http/service-error';
import { streamWithIdleTimeout } from '../http/stream-with-idle-timeout';
import type { PushDelivery, PushTransport } from '../model/alerts';
import { createLineSplitter } from '../parsing/line-splitter';

/** Marks the messages of the ntfy connections that the app sets up. Their text names no id, so the app polls instead. */
export const SERVICE_MESSAGE_TAG = 'media-control';

// ntfy sends a keepalive event every 45 seconds by default.
const IDLE_TIMEOUT_MS = 120_000;

const messageSchema = z.object({
  event: z.literal('message'),
  id: z.string(),
  /** Epoch seconds. */
  time: z.number(),
  topic: z.string(),
  title: z.string().optional(),
  message: z.string().default(''),
  click: z.string().default(''),
  tags: z.array(z.string()).default([]),
});

export interface NotificationText {
  title: string;
  body: string;
}

function parseJsonObject(text: string): object | undefined {
  const [, json] = attempt((): unknown => JSON.parse(text));
  return z.looseObject({}).safeParse(json).data;
}

function mapMessage({ id, time, topic, title, message, click }: z.infer<typeof messageSchema>): Alert {
  const identity = { id: `ntfy:${id}`, occurredAtMs: time * 1000 };
  const textAlert: Alert = { ...identity, event: 'message', title: title ?? topic, body: message };
  return parseAlertLink(click) ?? alertSchema.safeParse({ ...identity, ...parseJsonObject(message) }).data ?? textAlert;
}

function parseLines(lines: string[]): PushDelivery[] {
  return lines
    .flatMap((line) => messageSchema.safeParse(parseJsonObject(line)).data ?? [])
    .map((message) => ({
      cursor: message.id,
      alert: message.tags.includes(SERVICE_MESSAGE_TAG) ? undefined : mapMessage(message),
    }));
}

function createNtfyClient(transport: HttpTransport, { url, token }: NtfyTarget): HttpClient {
  const headers = token === undefined ? undefined : { authorization: `Bearer ${token}` };
  return createHttpClient({ transport, baseUrl: url, defaults: { headers } });
}

/** ntfy's own app shows `text`, and opens the alert's link when the notification is tapped. */
export async function publishAlert(
  transport: HttpTransport,
  target: NtfyTarget,
  { alert, text }: { alert: Alert; text: NotificationText },
): Promise<void> {
  const json = { topic: target.topic, title: text.title, message: text.body, click: formatAlertLink(alert) };
  await createNtfyClient(transport, target).requestJson(messageSchema, { method: 'POST', path: '/', json });
}

export function createNtfyTransport(
  transport: HttpTransport,
  target: NtfyTarget,
  testText: NotificationText,
): PushTransport {
  const http = createNtfyClient(transport, target);
  const path = `/${target.topic}/json`;

  return {
    streamAlerts({ cursor = 'all', signal, onOpen, onDeliveries }) {
      const lineSplitter = createLineSplitter();
      const onChunk = (chunk: Uint8Array): void => onDeliveries(parseLines(lineSplitter.pushChunk(chunk)));
      return streamWithIdleTimeout(http, { path, query: { since: cursor }, signal, onOpen, onChunk }, IDLE_TIMEOUT_MS);
    },

    async listAlerts({ cursor = 'all' }) {
      const { text } = await http.sendRequest({ path, query: { since: cursor, poll: 1 } });
      // The body is empty when there is no new message.
      const lines = compact(text.split('\n'));
      if (!lines.every(parseJsonObject)) {
        throw new ServiceError('invalidResponse', 'A line of the poll response is not a JSON object');
      }
      return parseLines(lines);
    },

    sendTestAlert() {
      const occurredAtMs = Date.now();
      const alert: Alert = { id: `test:${occurredAtMs}`, event: 'test', title: testText.title, occurredAtMs };
      return publishAlert(transport, target, { alert, text: testText });
    },
  };
}
