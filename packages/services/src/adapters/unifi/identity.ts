import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';

export type Installation = 'unifiOs' | 'standalone';

const UNIFI_OS_PAGE_PATTERN = /unifi[ _]os/i;

const statusSchema = z.object({ meta: z.object({ server_version: z.string() }) });

/** Needs no credential. UniFi OS serves its own page at the root, where a standalone controller redirects. */
export async function detectInstallation(http: HttpClient): Promise<Installation> {
  const { status, text } = await http.sendRequest({ path: '/', isExpectedResponse: () => true });
  if (status === 200 && UNIFI_OS_PAGE_PATTERN.test(text)) {
    return 'unifiOs';
  }
  await http.requestJson(statusSchema, { path: '/status' });
  return 'standalone';
}
