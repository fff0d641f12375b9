import { z } from '@media-control/tree-shaken/zod';

/** The events that a user can switch on and off. */
export const ALERT_EVENTS = ['import', 'failure', 'request', 'threshold'] as const;

export const THRESHOLD_METRICS = ['cpu', 'disk', 'temperature'] as const;

/** `cpu` and `disk` are percentages; `temperature` is in degrees Celsius. */
export const THRESHOLD_RANGES = {
  cpu: { min: 1, max: 100 },
  disk: { min: 1, max: 100 },
  temperature: { min: 30, max: 100 },
} as const;

function createLimitSchema(metric: ThresholdMetric): z.ZodInt {
  return z.int().min(THRESHOLD_RANGES[metric].min).max(THRESHOLD_RANGES[metric].max);
}

export const thresholdsSchema = z.object({
  cpu: createLimitSchema('cpu'),
  disk: createLimitSchema('disk'),
  temperature: createLimitSchema('temperature'),
});

const baseAlertSchema = z.object({
  id: z.string(),
  /** The name of the subject: a film, a series, a host or a pool. */
  title: z.string(),
  serviceId: z.string().optional(),
  occurredAtMs: z.number(),
});

const mediaAlertSchema = baseAlertSchema.extend({
  media: z
    .object({ mediaType: z.enum(['movie', 'tv']), tmdbId: z.number().optional(), tvdbId: z.number().optional() })
    .optional(),
  episodes: z.array(z.object({ seasonNumber: z.number(), episodeNumber: z.number() })).default([]),
});

export const alertSchema = z.discriminatedUnion('event', [
  mediaAlertSchema.extend({ event: z.literal('import') }),
  mediaAlertSchema.extend({
    event: z.literal('failure'),
    cause: z.enum(['downloadFailed', 'importBlocked']).default('downloadFailed'),
  }),
  mediaAlertSchema.extend({
    event: z.literal('request'),
    requestedBy: z.string().optional(),
    isPending: z.boolean().default(false),
  }),
  baseAlertSchema.extend({
    event: z.literal('threshold'),
    metric: z.enum(THRESHOLD_METRICS),
    /** Identifies the metric of one host or pool within its service. */
    readingKey: z.string(),
    value: z.number(),
    observer: z.enum(['app', 'companion']),
  }),
  baseAlertSchema.extend({ event: z.literal('digest'), releaseNames: z.array(z.string()) }),
  /** Text that another program published to the ntfy topic. */
  baseAlertSchema.extend({ event: z.literal('message'), body: z.string() }),
  baseAlertSchema.extend({ event: z.literal('test') }),
]);

export type AlertEvent = (typeof ALERT_EVENTS)[number];
export type ThresholdMetric = (typeof THRESHOLD_METRICS)[number];
export type Thresholds = z.infer<typeof thresholdsSchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertOf<Event extends Alert['event']> = Extract<Alert, { event: Event }>;

/** The alerts that a companion raises. */
export type RelayAlert = AlertOf<AlertEvent | 'test'>;

export const SUMMARY_KEYS = [
  'import',
  'downloadFailed',
  'importBlocked',
  'requestPending',
  'requestCreated',
  ...THRESHOLD_METRICS,
  'test',
] as const;

export type SummaryKey = (typeof SUMMARY_KEYS)[number];

/** Selects the phrase that says what happened. */
export function getSummaryKey(alert: RelayAlert): SummaryKey {
  switch (alert.event) {
    case 'failure':
      return alert.cause;
    case 'request':
      return alert.isPending ? 'requestPending' : 'requestCreated';
    case 'threshold':
      return alert.metric;
    default:
      return alert.event;
  }
}
