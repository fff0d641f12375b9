import type { NtfyTarget, WebhookTarget } from '@media-control/companion-protocol/alert-relay';
import { z } from '@media-control/tree-shaken/zod';

import { SERVICE_MESSAGE_TAG } from '../../alerts/ntfy';
import { formatBasicAuthorization } from '../../http/basic-auth';
import { ServiceError } from '../../http/service-error';
import type { AlertPublisher, ConnectionOutcome } from '../../model/alerts';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';
import type { SeerrApi } from './api';
import { isAdministrator } from './permissions';
import { WEBHOOK_TEMPLATE } from './webhook';

const WEBHOOK_PATH = '/api/v1/settings/notifications/webhook';
const NTFY_PATH = '/api/v1/settings/notifications/ntfy';
const MEDIA_PENDING = 2;
const MEDIA_AUTO_APPROVED = 128;

const agentSchema = z.object({
  options: z.object({
    webhookUrl: optionalTextSchema,
    jsonPayload: optionalTextSchema,
    url: optionalTextSchema,
    topic: optionalTextSchema,
  }),
});

async function fetchAgentOptions(api: SeerrApi, path: string): Promise<z.infer<typeof agentSchema>['options']> {
  return (await api.requestJson(agentSchema, { path })).options;
}

async function enableAgent(api: SeerrApi, path: string, options: object): Promise<void> {
  const json = { enabled: true, types: MEDIA_PENDING | MEDIA_AUTO_APPROVED, options };
  await api.sendWrite({ method: 'POST', path, json, requiresResponseBody: true });
}

async function addWebhook(api: SeerrApi, target: WebhookTarget): Promise<ConnectionOutcome> {
  const { webhookUrl } = await fetchAgentOptions(api, WEBHOOK_PATH);
  if (webhookUrl !== undefined) {
    return webhookUrl === target.url ? 'alreadyPresent' : 'occupied';
  }
  const options = { webhookUrl: target.url, authHeader: formatBasicAuthorization(target) };
  // The stored template must be JSON-encoded twice. Some versions add the second encoding themselves.
  await enableAgent(api, WEBHOOK_PATH, { ...options, jsonPayload: JSON.stringify(WEBHOOK_TEMPLATE) });
  if ((await fetchAgentOptions(api, WEBHOOK_PATH)).jsonPayload !== WEBHOOK_TEMPLATE) {
    await enableAgent(api, WEBHOOK_PATH, { ...options, jsonPayload: WEBHOOK_TEMPLATE });
  }
  return 'created';
}

async function addNtfyConnection(api: SeerrApi, { url, topic, token }: NtfyTarget): Promise<ConnectionOutcome> {
  const existing = await fetchAgentOptions(api, NTFY_PATH);
  if (existing.url !== undefined || existing.topic !== undefined) {
    return existing.url === url && existing.topic === topic ? 'alreadyPresent' : 'occupied';
  }
  const authMethodToken = token !== undefined;
  await enableAgent(api, NTFY_PATH, { url, topic, tags: SERVICE_MESSAGE_TAG, authMethodToken, token });
  return 'created';
}

/** Seerr has one agent of each kind. One that has an address is left alone, even when it is disabled. */
export function createAlertPublisher(api: SeerrApi): AlertPublisher {
  return {
    async addAlertConnection(target) {
      // The 403 for a missing permission would be taken for a refused credential.
      if (!isAdministrator(await api.getCurrentUser())) {
        throw new ServiceError('forbidden', 'Notification settings require the admin permission');
      }
      try {
        return await (target.kind === 'webhook' ? addWebhook(api, target) : addNtfyConnection(api, target));
      } catch (error) {
        // Overseerr has no ntfy agent.
        if (error instanceof ServiceError && error.details.status === 404) {
          return 'unsupported';
        }
        throw error;
      }
    },
  };
}
