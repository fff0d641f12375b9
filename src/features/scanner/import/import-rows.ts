import type { ServiceError } from '@media-control/services/http/service-error';

import type { Service } from '@/database/schema/services';

import type { Candidate } from './candidate';
import type { ImportOutcome } from './import-candidate';

export type ImportStatus = ImportOutcome['status'] | 'selectable' | 'noAddress';

export interface ImportRow {
  candidate: Candidate;
  status: ImportStatus;
  error?: ServiceError;
}

type SavedService = Pick<Service, 'type' | 'name' | 'addresses'>;

export interface ImportProgress {
  /** The services that were saved before the list opened. */
  earlierServices: SavedService[];
  /** The services that were saved since. */
  addedServices: SavedService[];
  /** By container name. */
  outcomes: ReadonlyMap<string, ImportOutcome>;
}

type ImportPhase = 'testing' | 'unresolved' | 'added' | 'found' | 'nothingNew';

/** The first phase that has a row is shown. */
const PHASES: { phase: ImportPhase; statuses: ImportStatus[] }[] = [
  { phase: 'testing', statuses: ['testing'] },
  { phase: 'unresolved', statuses: ['needsSignIn', 'keyRefused', 'failed'] },
  { phase: 'added', statuses: ['added'] },
  { phase: 'found', statuses: ['selectable', 'noAddress'] },
];

function isSameService({ type, addresses }: SavedService, candidate: Candidate): boolean {
  return type === candidate.type && Object.values(addresses).some(({ url }) => url === candidate.url);
}

/** The name identifies a candidate whose address the user corrected in the form. */
function isSavedFrom(service: SavedService, candidate: Candidate): boolean {
  return isSameService(service, candidate) || (service.type === candidate.type && service.name === candidate.name);
}

export function createImportRow(
  candidate: Candidate,
  { earlierServices, addedServices, outcomes }: ImportProgress,
): ImportRow {
  if (earlierServices.some((service) => isSameService(service, candidate))) {
    return { candidate, status: 'alreadyAdded' };
  }
  if (addedServices.some((service) => isSavedFrom(service, candidate))) {
    return { candidate, status: 'added' };
  }
  const initialStatus = candidate.url === undefined ? 'noAddress' : 'selectable';
  return { candidate, status: initialStatus, ...outcomes.get(candidate.containerName) };
}

export function summariseRows(rows: ImportRow[]): { phase: ImportPhase; count: number } {
  const summaries = PHASES.map(({ phase, statuses }) => ({
    phase,
    count: rows.filter(({ status }) => statuses.includes(status)).length,
  }));
  return summaries.find(({ count }) => count > 0) ?? { phase: 'nothingNew', count: 0 };
}
