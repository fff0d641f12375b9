import { hasErrorKind, type ServiceError, toServiceError } from '@media-control/services/http/service-error';
import type { ProgressReport } from '@media-control/services/model/playback';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { deleteWatchState, listWatchStates, upsertWatchState } from '@/database/repositories/watch-state-repository';
import type { Service } from '@/database/schema/services';

import { type CapabilityCall, forceWriteToService } from './call-service';
import { invalidateQueriesAfterWrite } from './queries/query-cache';
import type { Runtime } from './runtime';

/** Resolves to the error, if any. It skips the write gate, so that a lapsed subscription loses no progress. */
async function attemptWrite(
  runtime: Runtime,
  serviceId: string,
  call: CapabilityCall<'mediaServer', void>,
): Promise<ServiceError | undefined> {
  const [error] = await attemptAsync(() =>
    forceWriteToService(runtime, { serviceId, capability: 'mediaServer' }, call),
  );
  return error ? toServiceError(error) : undefined;
}

/** If sending fails, stores the position of `report` for `sendStoredPositions` and resolves to the error. */
export async function sendProgressReport(
  runtime: Runtime,
  service: Service,
  report: ProgressReport,
): Promise<ServiceError | undefined> {
  const { id: serviceId, viewerId } = service;
  const error = await attemptWrite(runtime, serviceId, (server) =>
    server.reportProgress({ ...report, viewerId: viewerId ?? undefined }),
  );

  const { itemId, durationSec = null } = report.source;
  const watchState = { serviceId, viewerId: viewerId ?? '', itemId, positionSec: report.positionSec, durationSec };
  await (error ? upsertWatchState(runtime.database, watchState) : deleteWatchState(runtime.database, watchState));
  return error;
}

/** A position stays stored until the server saves it, or refuses it as for a deleted item. */
export async function sendStoredPositions(runtime: Runtime, serviceId: string): Promise<void> {
  for (const watchState of await listWatchStates(runtime.database, serviceId)) {
    const { viewerId, itemId, positionSec, durationSec } = watchState;
    const error = await attemptWrite(runtime, serviceId, (server) =>
      server.savePosition({
        viewerId: viewerId || undefined,
        itemId,
        positionSec,
        durationSec: durationSec ?? undefined,
      }),
    );
    if (!error || hasErrorKind(error, 'rejected', 'forbidden')) {
      await deleteWatchState(runtime.database, watchState);
      void invalidateQueriesAfterWrite(runtime, serviceId);
    }
  }
}
