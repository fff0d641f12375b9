import { z } from '@media-control/tree-shaken/zod';

import { ALERT_EVENTS, alertSchema, thresholdsSchema } from './alerts';

/** Every path but `webhooks` requires the `alerts` permission and concerns only the calling device. */
export const ALERT_PATHS = {
  /** GET: `alertQuerySchema` to `alertDeliveryListSchema`. */
  alerts: '/api/v1/alerts',
  /** GET: `alertQuerySchema` to a stream of `alertDeliveryListSchema`. */
  stream: '/api/v1/alerts/stream',
  /** POST: raises a test alert. */
  test: '/api/v1/alerts/test',
  /** PUT: `alertSubscriptionSchema` to `subscriptionResultSchema`. DELETE also erases the credentials. */
  subscription: '/api/v1/alerts/subscription',
  /** POST to `/{id}`, with the Basic credentials of `subscriptionResultSchema`. */
  webhooks: '/webhooks',
} as const;

const MAX_SERVICE_COUNT = 50;

const httpUrlSchema = z.url({ protocol: /^https?$/ });

/** `cursor` is that of the last alert that the device has received. */
export const alertQuerySchema = z.object({ cursor: z.coerce.number().int().nonnegative().default(0) });

export const alertDeliveryListSchema = z.object({
  deliveries: z.array(z.object({ cursor: z.string(), alert: alertSchema.optional().catch(undefined) })),
});

export const ntfyTopicSchema = z.string().regex(/^[\w-]{1,64}$/);

const ntfyTargetSchema = z.object({ url: httpUrlSchema, topic: ntfyTopicSchema, token: z.string().optional() });

const watchedServiceSchema = z.object({
  id: z.string(),
  type: z.string(),
  url: httpUrlSchema,
  /** The SHA-256 fingerprint of the only certificate to accept. */
  fingerprint: z.string().optional(),
  credentials: z.record(z.string(), z.string().optional()),
  proxyHeaders: z.record(z.string(), z.string()),
});

export const alertSubscriptionSchema = z.object({
  events: z.array(z.enum(ALERT_EVENTS)),
  thresholds: thresholdsSchema,
  services: z.array(watchedServiceSchema).max(MAX_SERVICE_COUNT),
  /** `summaries` has the phrase for each `SummaryKey`, in the user's language. */
  ntfy: ntfyTargetSchema.extend({ summaries: z.record(z.string(), z.string()) }).optional(),
});

export const subscriptionResultSchema = z.object({
  services: z.array(
    z.object({
      id: z.string(),
      /** Whether the companion could sign in to the service. */
      isReachable: z.boolean(),
      webhook: z.object({ url: z.string(), username: z.string(), password: z.string() }),
    }),
  ),
});

export type NtfyTarget = z.infer<typeof ntfyTargetSchema>;
export type WatchedService = z.infer<typeof watchedServiceSchema>;
export type AlertSubscription = z.infer<typeof alertSubscriptionSchema>;
export type SubscriptionResult = z.infer<typeof subscriptionResultSchema>;
export type WebhookTarget = SubscriptionResult['services'][number]['webhook'];
