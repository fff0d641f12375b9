import type { Diagnosis } from './diagnosis';

function removeUrlQueries(text: string): string {
  return text.replace(/(https?:\/\/[^\s?]+)\?\S*/gi, '$1');
}

/** A diagnosis is stored, and a client can quote a job's URL, whose query can contain an indexer's API key. */
export function redactDiagnosis(diagnosis: Diagnosis): Diagnosis {
  const { evidence, subject } = diagnosis;
  return {
    ...diagnosis,
    evidence: { ...evidence, messages: evidence.messages.map(removeUrlQueries) },
    ...(subject && { subject: { ...subject, releaseName: removeUrlQueries(subject.releaseName) } }),
  };
}
