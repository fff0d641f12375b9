import { diagnoseStack } from '@media-control/services/rules/doctor/diagnose-stack';
import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import { canReassess } from '@media-control/services/rules/doctor/reassessment';
import type { StackSnapshot } from '@media-control/services/rules/doctor/snapshot';
import { millisecondsInWeek } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Finding } from '@/database/schema/findings';

import { getCompletedStepCount } from './finding-state';

/** How long a fix has to take effect before its finding opens again. */
const FIX_GRACE_PERIOD_MS = 15 * 60_000;
const APPLIED_RETENTION_MS = millisecondsInWeek;

interface ReconciliationContext {
  snapshot: StackSnapshot;
  nowMs: number;
  generateId: () => string;
}

function createOpenFinding(id: string, diagnosis: Diagnosis, nowMs: number): Finding {
  return { id, diagnosis, status: 'open', statusChangedAtMs: nowMs, isReviewed: false, failure: null };
}

function isSubjectListed({ subject, downloadIds }: Diagnosis, { clients, managers }: StackSnapshot): boolean {
  const [downloadId] = downloadIds;
  return (
    subject !== undefined &&
    (clients.some(({ downloads }) => downloads.some(({ id }) => id === downloadId)) ||
      managers.some(({ queueItems }) => queueItems.some((item) => item.downloadId === downloadId)))
  );
}

function isKeptWithoutCause(finding: Finding, { snapshot, nowMs }: ReconciliationContext): boolean {
  switch (finding.status) {
    case 'applied':
      return nowMs - finding.statusChangedAtMs < APPLIED_RETENTION_MS;
    // A pause or a shared cause hides a download's problem for a while, which must not undo the dismissal.
    case 'dismissed':
      return isSubjectListed(finding.diagnosis, snapshot);
    default:
      return false;
  }
}

function shouldReopen({ diagnosis, statusChangedAtMs }: Finding, nowMs: number): boolean {
  // A download that was left in its client is expected to keep its problem.
  const isLeftInClient = diagnosis.steps.some((step) => step.action === 'removeFromQueue' && !step.shouldDeleteFiles);
  return !isLeftInClient && nowMs - statusChangedAtMs >= FIX_GRACE_PERIOD_MS;
}

function refreshFinding(finding: Finding, diagnosis: Diagnosis, nowMs: number): Finding {
  if (finding.status === 'applied') {
    return shouldReopen(finding, nowMs) ? createOpenFinding(finding.id, diagnosis, nowMs) : finding;
  }
  // Unlike `isEqual`, this ignores the undefined properties that a stored diagnosis has lost.
  if (JSON.stringify(finding.diagnosis) === JSON.stringify(diagnosis)) {
    return finding;
  }
  if (isEqual(finding.diagnosis.steps, diagnosis.steps)) {
    return { ...finding, diagnosis };
  }
  const status = finding.status === 'failed' ? 'open' : finding.status;
  return { ...finding, diagnosis, status, isReviewed: false, failure: null };
}

/** Returns the findings to store after `snapshot`. One that did not change is the same object as in `findings`. */
export function reconcileFindings(findings: Finding[], context: ReconciliationContext): Finding[] {
  const { snapshot, nowMs, generateId } = context;
  const diagnoses = uniqBy(diagnoseStack(snapshot), ({ key }) => key);
  const diagnosesByKey = new Map(diagnoses.map((diagnosis) => [diagnosis.key, diagnosis]));

  const keptFindings = findings.flatMap((finding) => {
    // The completed steps of a failed fix may have removed its cause, yet the remaining steps are still due.
    const isPartlyApplied = finding.status === 'failed' && getCompletedStepCount(finding) > 0;
    if (isPartlyApplied || !canReassess(finding.diagnosis, snapshot)) {
      return finding;
    }
    const diagnosis = diagnosesByKey.get(finding.diagnosis.key);
    if (diagnosis) {
      return refreshFinding(finding, diagnosis, nowMs);
    }
    return isKeptWithoutCause(finding, context) ? finding : [];
  });

  const knownKeys = new Set(findings.map(({ diagnosis }) => diagnosis.key));
  // While one of a download's services is offline, the other may report the same problem under a vaguer cause.
  const unverifiableIds = new Set(
    findings.flatMap(({ diagnosis }) => (canReassess(diagnosis, snapshot) ? [] : diagnosis.downloadIds)),
  );
  const newFindings = diagnoses
    .filter(({ key }) => !knownKeys.has(key))
    .filter(({ subject, downloadIds }) => !subject || !downloadIds.some((id) => unverifiableIds.has(id)))
    .map((diagnosis) => createOpenFinding(generateId(), diagnosis, nowMs));
  return [...keptFindings, ...newFindings];
}
