import { z } from '@media-control/tree-shaken/zod';
import Constants from 'expo-constants';

const appConfigSchema = z.object({
  name: z.string(),
  version: z.string(),
  ios: z.object({ bundleIdentifier: z.string() }),
  android: z.object({ package: z.string() }),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Reads the copy of `app.json` that the build embeds. */
export function readAppConfig(): AppConfig {
  return appConfigSchema.parse(Constants.expoConfig);
}
