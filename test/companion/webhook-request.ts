import type { WebhookTarget } from '@media-control/companion-protocol/alert-relay';
import { formatBasicAuthorization } from '@media-control/services/http/basic-auth';

export function createWebhookRequest(webhook: WebhookTarget, body: object) {
  return new Request(webhook.url, {
    method: 'POST',
    headers: { authorization: formatBasicAuthorization(webhook), 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
