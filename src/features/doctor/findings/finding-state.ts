import type { Diagnosis, FixStep } from '@media-control/services/rules/doctor/diagnosis';
import { orderBy } from 'es-toolkit/array/orderBy';

import type { Finding } from '@/database/schema/findings';
import type { Service } from '@/database/schema/services';

export type ManualImportStep = Extract<FixStep, { action: 'importManually' }>;

export type StepState = 'pending' | 'completed' | 'failed' | 'skipped';

/** Whether the finding awaits the user. */
export function isFindingActive({ status }: Finding): boolean {
  return status === 'open' || status === 'failed';
}

export function getCompletedStepCount({ status, failure, diagnosis }: Finding): number {
  return status === 'applied' ? diagnosis.steps.length : (failure?.stepIndex ?? 0);
}

export function getStepState(finding: Finding, stepIndex: number): StepState {
  if (stepIndex < getCompletedStepCount(finding)) {
    return 'completed';
  }
  if (!finding.failure) {
    return 'pending';
  }
  return stepIndex === finding.failure.stepIndex ? 'failed' : 'skipped';
}

export function findManualImportStep({ steps }: Diagnosis): ManualImportStep | undefined {
  return steps.find((step) => step.action === 'importManually');
}

/** The download client and the manager of `diagnosis`. */
export function selectInvolvedServices(services: Service[], { serviceId, managerId }: Diagnosis): Service[] {
  return services.filter(({ id }) => id === serviceId || id === managerId);
}

/** Shared causes come first, because they stop the most. */
export function sortFindings(findings: Finding[]): Finding[] {
  return orderBy(
    findings,
    [({ diagnosis }) => (diagnosis.subject ? 1 : 0), 'statusChangedAtMs', ({ diagnosis }) => diagnosis.key],
    ['asc', 'desc', 'desc'],
  );
}
