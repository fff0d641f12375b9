import { ALERT_EVENTS, thresholdsSchema } from '@media-control/companion-protocol/alerts';
import { z } from '@media-control/tree-shaken/zod';

import { readNtfyToken } from '@/connections/ntfy-token';
import { type AlertPreferences, alertPreferences } from '@/database/schema/alerts';

import { createRowStorage, type RecordStorage } from './record-kind';

export const alertPreferencesSchema = z.object({
  profileId: z.string(),
  transport: z.enum(alertPreferences.transport.enumValues),
  ntfyUrl: z.string(),
  ntfyTopic: z.string(),
  /** Null without a token, and absent when the token is unreadable. */
  ntfyToken: z.string().nullish(),
  events: z.array(z.enum(ALERT_EVENTS)),
  thresholds: thresholdsSchema,
  isDigestEnabled: z.boolean(),
  digestTime: z.iso.time({ precision: -1 }),
  updatedAtMs: z.int(),
}) satisfies z.ZodType<Omit<AlertPreferences, 'secretRef'>>;

const rowStorage = createRowStorage(alertPreferences, { profileId: alertPreferences.profileId });

export const alertPreferencesStorage: RecordStorage<z.infer<typeof alertPreferencesSchema>> = {
  ...rowStorage,
  isComplete: ({ ntfyToken }) => ntfyToken !== undefined,
  async listValues({ runtime, transaction }) {
    const rows = await transaction.select().from(alertPreferences);
    return Promise.all(
      rows.map(async (row) => ({
        ...row,
        ntfyToken: row.secretRef === null ? null : await readNtfyToken(runtime.platform.secretStore, row),
      })),
    );
  },
  async writeValue(context, { ntfyToken, ...row }) {
    const secretRef = ntfyToken ? await context.createSecretEntry(ntfyToken) : null;
    await rowStorage.writeValue(context, { ...row, secretRef });
  },
};
