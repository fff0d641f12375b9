import { z } from '@media-control/tree-shaken/zod';

import type { MediaBrowserApi } from './api';

const userPolicySchema = z.object({ Policy: z.record(z.string(), z.unknown()) });

export function getUserPath(userId: string): string {
  return `/Users/${encodeURIComponent(userId)}`;
}

/** The route replaces the whole policy, so the current one supplies the parental controls and library access. */
export async function updateUserPolicy(
  api: MediaBrowserApi,
  userId: string,
  changes: Record<string, unknown>,
): Promise<void> {
  const path = getUserPath(userId);
  const { Policy } = await api.requestJson(userPolicySchema, { path });
  const json = { ...Policy, ...changes };
  await api.runAuthenticated((http) => http.sendRequest({ method: 'POST', path: `${path}/Policy`, json }));
}
