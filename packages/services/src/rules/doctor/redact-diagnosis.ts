import { redactUrls } from '../../http/redact-urls';
import type { DiagnosedDownload, Diagnosis } from './diagnosis';

function redactSubject(subject: DiagnosedDownload): DiagnosedDownload {
  const { releaseName, queueItem } = subject;
  return {
    ...subject,
    releaseName: redactUrls(releaseName),
    ...(queueItem && {
      queueItem: {
        ...queueItem,
        releaseName: redactUrls(queueItem.releaseName),
        problemMessages: queueItem.problemMessages.map(redactUrls),
      },
    }),
  };
}

/** A diagnosis is stored, and a client or a manager can quote the URL of a job or of its tracker. */
export function redactDiagnosis(diagnosis: Diagnosis): Diagnosis {
  const { evidence, subject } = diagnosis;
  return {
    ...diagnosis,
    evidence: { ...evidence, messages: evidence.messages.map(redactUrls) },
    ...(subject && { subject: redactSubject(subject) }),
  };
}
