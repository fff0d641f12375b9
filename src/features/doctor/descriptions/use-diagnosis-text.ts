import type { Diagnosis } from '@media-control/services/rules/doctor/diagnosis';
import { compact } from 'es-toolkit/array/compact';
import { upperFirst } from 'es-toolkit/string/upperFirst';

import { useService } from '@/connections/use-services';
import { describeContent } from '@/features/downloads/entries/describe-entry';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';

import { CAUSE_STATES } from './cause-styles';
import { describeSteps, type StepDescription } from './describe-steps';

interface DiagnosisText {
  /** The title's name, or the service's for a shared cause. */
  subjectName: string;
  /** "Season 2 · WEBDL-1080p", "3 downloads" for a shared cause, or the names of the failing indexers. */
  subjectDetails?: string;
  /** "stalled at 40%" */
  status?: string;
  headline: string;
  explanation: string;
  /** What the user can do where there are no steps. */
  advice: string;
  steps: StepDescription[];
}

export function useDiagnosisText(diagnosis: Diagnosis): DiagnosisText {
  const { cause, serviceId, managerId, downloadIds, subject, evidence } = diagnosis;
  const i18n = useI18n();
  const { formatMessage } = i18n;
  const serviceName = useService(serviceId)?.name ?? '';
  const managerName = useService(managerId)?.name ?? '';
  const clientName = serviceId === managerId ? subject?.queueItem?.downloadClientName : serviceName;
  const names = { client: clientName ?? formatMessage('doctor.unnamedClient'), manager: managerName };

  const content = subject && describeContent(subject, i18n);
  const downloadCount =
    downloadIds.length > 0 ? formatMessage('downloads.count', { count: downloadIds.length }) : undefined;
  const indexerNames = cause === 'indexerDown' ? joinDetails(evidence.messages) : undefined;
  const explanation = formatMessage(`doctor.cause.${cause}.explanation`, names);
  const sentences = [
    // The term for an unnamed client can start the sentence, whereas "qBittorrent" keeps its case.
    clientName === undefined ? upperFirst(explanation) : explanation,
    evidence.isClientReceiving && formatMessage('doctor.otherDownloadsFine'),
  ];

  return {
    subjectName: content?.name ?? serviceName,
    subjectDetails: content?.details ?? downloadCount ?? indexerNames,
    status: subject
      ? formatMessage(`doctor.status.${CAUSE_STATES[cause]}`, { progress: i18n.formatPercent(subject.progress) })
      : downloadCount,
    headline: formatMessage(`doctor.cause.${cause}.headline`, names),
    explanation: compact(sentences).join(' '),
    advice: formatMessage(`doctor.cause.${cause}.advice`, names),
    steps: describeSteps(diagnosis, names, i18n),
  };
}
