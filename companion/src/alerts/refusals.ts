import type { WatchedService } from '@media-control/companion-protocol/alert-relay';
import { toServiceError } from '@media-control/services/http/service-error';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { refusedServices } from '../database/schema';

/** Whether the service refused its credential, or its proxy refused the Basic credentials. */
export function isRefusal(error: unknown, { proxyHeaders }: WatchedService): boolean {
  const { kind, details } = toServiceError(error);
  const isProxyRefusal = kind === 'proxyLogin' && details.status === 401 && 'authorization' in proxyHeaders;
  return kind === 'unauthorised' || isProxyRefusal || details.reason === 'authorizationHeaderInUse';
}

function matchService(deviceId: string, serviceId: string): SQL | undefined {
  return and(eq(refusedServices.deviceId, deviceId), eq(refusedServices.serviceId, serviceId));
}

export async function hasRefusal(database: Database, deviceId: string, serviceId: string): Promise<boolean> {
  const rows = await database.select().from(refusedServices).where(matchService(deviceId, serviceId));
  return rows.length > 0;
}

export async function saveRefusal(database: Database, deviceId: string, serviceId: string): Promise<void> {
  await database.insert(refusedServices).values({ deviceId, serviceId }).onConflictDoNothing();
}

export async function deleteRefusal(database: Database, deviceId: string, serviceId: string): Promise<void> {
  await database.delete(refusedServices).where(matchService(deviceId, serviceId));
}
