import { ALERT_EVENTS, thresholdsSchema } from '@media-control/companion-protocol/alerts';
import { z } from 'zod';

import { readNtfyToken, writeNtfyToken } from '@/connections/ntfy-token';
import { type AlertPreferences, alertPreferences } from '@/database/schema/alerts';

import { createRowStorage, type RecordContext, type RecordStorage } from './record-kind';

export const alertPreferencesSchema = z.object({
  profileId: z.string(),
  transport: z.enum(alertPreferences.transport.enumValues),
  ntfyUrl: z.string(),
  ntfyTopic: z.string(),
  ntfyToken: z.string().optional(),
  events: z.array(z.enum(ALERT_EVENTS)),
  thresholds: thresholdsSchema,
  isDigestEnabled: z.boolean(),
  digestTime: z.iso.time({ precision: -1 }),
  updatedAtMs: z.int(),
}) satisfies z.ZodType<AlertPreferences>;

const rowStorage = createRowStorage(alertPreferences, { profileId: alertPreferences.profileId });

async function replaceToken(
  { runtime, runAfterRollback }: RecordContext,
  profileId: string,
  token?: string,
): Promise<void> {
  const { secretStore } = runtime.platform;
  const previousToken = await readNtfyToken(secretStore, profileId);
  runAfterRollback(() => writeNtfyToken(secretStore, profileId, previousToken));
  await writeNtfyToken(secretStore, profileId, token);
}

export const alertPreferencesStorage: RecordStorage<z.infer<typeof alertPreferencesSchema>> = {
  ...rowStorage,
  async listValues({ runtime, transaction }) {
    const rows = await transaction.select().from(alertPreferences);
    return Promise.all(
      rows.map(async (row) => ({
        ...row,
        ntfyToken: await readNtfyToken(runtime.platform.secretStore, row.profileId),
      })),
    );
  },
  async writeValue(context, { ntfyToken, ...row }) {
    await replaceToken(context, row.profileId, ntfyToken);
    await rowStorage.writeValue(context, row);
  },
  async deleteValue(context, value) {
    await replaceToken(context, value.profileId);
    await rowStorage.deleteValue(context, value);
  },
};
