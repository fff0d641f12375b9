import { type ServiceErrorKind, toServiceError } from '@media-control/services/http/service-error';
import type { ImportFile } from '@media-control/services/model/manager-maintenance';
import { diagnoseStack } from '@media-control/services/rules/doctor/diagnose-stack';
import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import { intersection } from 'es-toolkit/array/intersection';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { invariant } from 'es-toolkit/util/invariant';

import type { Runtime } from '@/connections/runtime';
import { type WriteBlock, WriteBlockedError } from '@/connections/write-gate';
import type { Finding, FixFailure } from '@/database/schema/findings';

import { getCompletedStepCount, selectInvolvedServices } from '../findings/finding-state';
import { changeFinding, synchroniseFindings } from '../findings/finding-store';
import { fetchSnapshotData, getStackSnapshot } from '../findings/stack-snapshot';
import { runStep } from './run-step';

/** Nothing was written for `resolved` (the problem had gone) or `changed` (it now needs another fix). */
export type FixOutcome = 'applied' | 'failed' | 'resolved' | 'changed';

const ERROR_KIND_BY_WRITE_BLOCK: Partial<Record<WriteBlock, ServiceErrorKind>> = {
  offline: 'unreachable',
  unauthorised: 'unauthorised',
};

function createFailure(serviceId: string, error: unknown, stepIndex?: number): FixFailure {
  if (error instanceof WriteBlockedError) {
    return { serviceId, stepIndex, kind: ERROR_KIND_BY_WRITE_BLOCK[error.writeBlock] ?? 'forbidden' };
  }
  const { kind, details } = toServiceError(error);
  return { serviceId, stepIndex, kind, reason: details.reason };
}

async function refetchInvolvedServices(runtime: Runtime, diagnosis: Diagnosis): Promise<FixFailure | undefined> {
  const failures = await Promise.all(
    selectInvolvedServices(runtime.store.getState().services, diagnosis).map((service) =>
      fetchSnapshotData(runtime, service, 0).then(
        () => undefined,
        (error: unknown) => createFailure(service.id, error),
      ),
    ),
  );
  return failures.find((failure) => failure !== undefined);
}

function reassessDiagnosis(runtime: Runtime, reviewed: Diagnosis): 'unchanged' | 'resolved' | 'changed' {
  const relatedDiagnoses = diagnoseStack(getStackSnapshot(runtime)).filter(
    ({ key, downloadIds }) => key === reviewed.key || intersection(downloadIds, reviewed.downloadIds).length > 0,
  );
  if (relatedDiagnoses.some(({ key, steps }) => key === reviewed.key && isEqual(steps, reviewed.steps))) {
    return 'unchanged';
  }
  return relatedDiagnoses.length === 0 ? 'resolved' : 'changed';
}

async function runRemainingSteps(
  runtime: Runtime,
  finding: Finding,
  importFiles: ImportFile[],
): Promise<FixFailure | undefined> {
  const remainingSteps = [...finding.diagnosis.steps.entries()].slice(getCompletedStepCount(finding));
  for (const [stepIndex, step] of remainingSteps) {
    try {
      await runStep(runtime, step, importFiles);
    } catch (error) {
      return createFailure(step.serviceId, error, stepIndex);
    }
  }
  return undefined;
}

async function storeOutcome(runtime: Runtime, { id }: Finding, failure: FixFailure | undefined): Promise<FixOutcome> {
  const status = failure ? 'failed' : 'applied';
  await changeFinding(runtime, id, { status, failure: failure ?? null });
  return status;
}

/**
 * Reads the download again, and runs the reviewed steps only if they are still the right ones.
 * A fix that failed part-way continues at the failed step, since its earlier steps have changed the download.
 */
export async function applyFix(
  runtime: Runtime,
  finding: Finding,
  importFiles: ImportFile[] = [],
): Promise<FixOutcome> {
  invariant(finding.isReviewed, `Finding ${finding.id} has not been reviewed`);

  if (getCompletedStepCount(finding) === 0) {
    const readFailure = await refetchInvolvedServices(runtime, finding.diagnosis);
    if (readFailure) {
      return storeOutcome(runtime, finding, readFailure);
    }
    const assessment = reassessDiagnosis(runtime, finding.diagnosis);
    if (assessment !== 'unchanged') {
      await synchroniseFindings(runtime);
      return assessment;
    }
  }
  return storeOutcome(runtime, finding, await runRemainingSteps(runtime, finding, importFiles));
}
