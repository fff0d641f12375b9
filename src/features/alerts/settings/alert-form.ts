import { ntfyTopicSchema } from '@media-control/companion-protocol/alert-relay';
import { ALERT_EVENTS, type ThresholdMetric, thresholdsSchema } from '@media-control/companion-protocol/alerts';
import { isPlainHttpUrl, isPrivateUrl, parseServiceUrl } from '@media-control/services/http/service-url';
import { z } from '@media-control/tree-shaken/zod';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { Control } from 'react-hook-form';

import type { AlertPreferences } from '@/database/schema/alerts';

export const TRANSPORTS = ['off', 'relay', 'ntfy'] as const;

const HEADER_VALUE_PATTERN = /^[!-~]*$/;

function createLimitSchema(metric: ThresholdMetric): z.ZodType<number, string> {
  return z.string().trim().regex(/^\d+$/).transform(Number).pipe(thresholdsSchema.shape[metric]);
}

/** Undefined for a malformed address, and for one that would send the token across the internet unencrypted. */
function parseNtfyUrl(input: string): string | undefined {
  const result = parseServiceUrl(input, { pathSegments: [] });
  // ntfy cannot be served under a path, so a pasted path is a topic or a page of its web app.
  return result.isValid && (!isPlainHttpUrl(result.url) || isPrivateUrl(result.url))
    ? new URL(result.url).origin
    : undefined;
}

export const alertFormSchema = z
  .object({
    transport: z.enum(TRANSPORTS),
    ntfyUrl: z.string(),
    ntfyTopic: z.string().trim(),
    ntfyToken: z.string().trim(),
    events: z.array(z.enum(ALERT_EVENTS)),
    thresholds: z.object({
      cpu: createLimitSchema('cpu'),
      disk: createLimitSchema('disk'),
      temperature: createLimitSchema('temperature'),
    }),
    isDigestEnabled: z.boolean(),
    digestTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  })
  .refine((form) => form.transport !== 'ntfy' || parseNtfyUrl(form.ntfyUrl) !== undefined, { path: ['ntfyUrl'] })
  .refine((form) => form.transport !== 'ntfy' || ntfyTopicSchema.safeParse(form.ntfyTopic).success, {
    path: ['ntfyTopic'],
  })
  .refine((form) => form.transport !== 'ntfy' || HEADER_VALUE_PATTERN.test(form.ntfyToken), { path: ['ntfyToken'] })
  .transform((form) => ({ ...form, ntfyUrl: parseNtfyUrl(form.ntfyUrl) ?? '' }));

export type AlertFormInput = z.input<typeof alertFormSchema>;
export type AlertFormOutput = z.output<typeof alertFormSchema>;

export interface AlertFieldsProps {
  control: Control<AlertFormInput, unknown, AlertFormOutput>;
}

export function createFormInput(
  preferences: Omit<AlertPreferences, 'profileId' | 'secretRef' | 'updatedAtMs'>,
  ntfyToken: string,
): AlertFormInput {
  const { transport, ntfyUrl, ntfyTopic, events, isDigestEnabled, digestTime } = preferences;
  const thresholds = mapValues(preferences.thresholds, (limit) => String(limit));
  return { transport, ntfyUrl, ntfyTopic, ntfyToken, events, thresholds, isDigestEnabled, digestTime };
}
