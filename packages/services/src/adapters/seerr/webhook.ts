import type { AlertOf } from '@media-control/companion-protocol/alerts';
import { z } from '@media-control/tree-shaken/zod';

import { createRequestAlert } from '../../rules/alerts/media-alerts';

/** A subset of Seerr's default template, so a webhook that was set up by hand has the same fields. */
export const WEBHOOK_TEMPLATE = JSON.stringify({
  notification_type: '{{notification_type}}',
  subject: '{{subject}}',
  '{{media}}': { media_type: '{{media_type}}', tmdbId: '{{media_tmdbid}}' },
  '{{request}}': { request_id: '{{request_id}}', requestedBy_username: '{{requestedBy_username}}' },
});

const YEAR_SUFFIX_PATTERN = / \(\d{4}\)$/;

const webhookSchema = z.object({
  notification_type: z.enum(['MEDIA_PENDING', 'MEDIA_AUTO_APPROVED']),
  subject: z.string(),
  media: z.object({ media_type: z.enum(['movie', 'tv']), tmdbId: z.coerce.number() }),
  request: z.object({ request_id: z.string(), requestedBy_username: z.string() }),
});

/** Undefined for a body that does not announce a new request. */
export function parseSeerrWebhook(serviceId: string, body: unknown, nowMs: number): AlertOf<'request'> | undefined {
  const webhook = webhookSchema.safeParse(body).data;
  if (!webhook) {
    return undefined;
  }
  return createRequestAlert(
    {
      id: webhook.request.request_id,
      serviceId,
      mediaType: webhook.media.media_type,
      tmdbId: webhook.media.tmdbId,
      status: webhook.notification_type === 'MEDIA_PENDING' ? 'pending' : 'approved',
      requestedBy: webhook.request.requestedBy_username,
      createdAtMs: nowMs,
    },
    webhook.subject.replace(YEAR_SUFFIX_PATTERN, ''),
  );
}
