import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import { compact } from 'es-toolkit/array/compact';

import { formatIdleDuration } from '@/features/downloads/entries/describe-entry';
import type { I18n } from '@/i18n/create-i18n';
import type { Stat } from '@/ui/components/layout/stat-group';

export function listEvidenceStats({ evidence, subject, downloadIds }: Diagnosis, nowMs: number, i18n: I18n): Stat[] {
  const { formatMessage, formatNumber, formatPercent, formatBytes } = i18n;
  const { seedCount, availability, lastProgressAtMs, freeBytes, requiredBytes } = evidence;
  const affectedCount = subject ? 0 : downloadIds.length;

  return compact([
    affectedCount > 0 && { label: formatMessage('doctor.evidence.affected'), value: formatNumber(affectedCount) },
    seedCount !== undefined && { label: formatMessage('downloads.detail.seeds'), value: formatNumber(seedCount) },
    availability !== undefined && {
      label: formatMessage('doctor.evidence.availability'),
      value: formatPercent(availability),
    },
    lastProgressAtMs !== undefined && {
      label: formatMessage('doctor.evidence.lastActivity'),
      value: formatMessage('doctor.evidence.age', { duration: formatIdleDuration(nowMs - lastProgressAtMs, i18n) }),
    },
    freeBytes !== undefined && { label: formatMessage('doctor.evidence.free'), value: formatBytes(freeBytes) },
    requiredBytes !== undefined && {
      label: formatMessage('doctor.evidence.required'),
      value: formatBytes(requiredBytes),
    },
  ]);
}
