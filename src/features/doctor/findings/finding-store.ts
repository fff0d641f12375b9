import { difference } from 'es-toolkit/array/difference';
import { differenceBy } from 'es-toolkit/array/differenceBy';

import type { Runtime } from '@/connections/runtime';
import {
  deleteFinding,
  type FindingChange,
  listFindings,
  updateFinding,
  upsertFinding,
} from '@/database/repositories/finding-repository';

import { reconcileFindings } from './reconcile-findings';
import { fetchSnapshotData, getStackSnapshot } from './stack-snapshot';

export const FINDINGS_QUERY_KEY = ['findings'];
export const FIX_MUTATION_KEY = ['applyFix'];

async function reloadFindings({ queryClient }: Runtime): Promise<void> {
  // Invalidation alone does not restart a query's first read.
  await queryClient.cancelQueries({ queryKey: FINDINGS_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: FINDINGS_QUERY_KEY });
}

export async function changeFinding(runtime: Runtime, findingId: string, change: FindingChange): Promise<void> {
  await updateFinding(
    runtime.database,
    findingId,
    change.status ? { ...change, statusChangedAtMs: Date.now() } : change,
  );
  await reloadFindings(runtime);
}

/** Makes the stored findings agree with the data that has already been read. */
export async function synchroniseFindings(runtime: Runtime): Promise<void> {
  const changeCount = await runtime.database.runTransaction(async (transaction) => {
    const serviceIds = runtime.store.getState().services.map(({ id }) => id);
    const context = {
      snapshot: getStackSnapshot(runtime),
      nowMs: Date.now(),
      generateId: runtime.platform.generateUuid,
    };
    const storedFindings = await listFindings(transaction, serviceIds);
    const findings = reconcileFindings(storedFindings, context);
    const closedFindings = differenceBy(storedFindings, findings, ({ id }) => id);
    const changedFindings = difference(findings, storedFindings);

    for (const { id } of closedFindings) {
      await deleteFinding(transaction, id);
    }
    for (const finding of changedFindings) {
      await upsertFinding(transaction, finding);
    }
    return closedFindings.length + changedFindings.length;
  });
  if (changeCount > 0) {
    await reloadFindings(runtime);
  }
}

/** Reads whatever is older than `staleTimeMs` from every client and manager, then updates the findings. */
export async function checkStack(runtime: Runtime, staleTimeMs: number): Promise<void> {
  const { services } = runtime.store.getState();
  await Promise.allSettled(services.map((service) => fetchSnapshotData(runtime, service, staleTimeMs)));
  await synchroniseFindingsUnlessFixing(runtime);
}

/** A running fix removes its own cause, and its finding must not close before the outcome is stored. */
export async function synchroniseFindingsUnlessFixing(runtime: Runtime): Promise<void> {
  if (runtime.queryClient.isMutating({ mutationKey: FIX_MUTATION_KEY }) === 0) {
    await synchroniseFindings(runtime);
  }
}
