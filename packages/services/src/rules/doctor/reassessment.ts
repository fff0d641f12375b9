import type { Diagnosis } from './diagnosis';
import type { StackSnapshot } from './snapshot';

/** Whether `snapshot` has all the data that `diagnosis` came from. If not, its absence from a result means nothing. */
export function canReassess({ cause, serviceId, managerId }: Diagnosis, snapshot: StackSnapshot): boolean {
  const { clients, managers, indexerManagers = [] } = snapshot;
  if (cause === 'indexerDown') {
    return indexerManagers.some((candidate) => candidate.serviceId === serviceId);
  }
  const client = clients.find((candidate) => candidate.serviceId === serviceId);
  const manager = managers.find((candidate) => candidate.serviceId === managerId);
  const isClientMissing = serviceId !== managerId && !client;
  const isManagerMissing = managerId !== undefined && !manager;
  if (isClientMissing || isManagerMissing) {
    return false;
  }
  switch (cause) {
    case 'diskFull':
      return client?.status !== undefined;
    case 'missingCategory':
      return manager?.configuredClients !== undefined;
    case 'clientUnreachable':
    case 'indexersFailing':
      return manager?.healthIssues !== undefined;
    default:
      return true;
  }
}
