import type { Diagnosis } from './diagnosis';
import type { IndexerManagerSnapshot } from './snapshot';

export function diagnoseIndexers({ serviceId, indexers }: IndexerManagerSnapshot): Diagnosis | undefined {
  const failingNames = indexers.filter(({ status }) => status === 'failing').map(({ name }) => name);
  if (failingNames.length === 0) {
    return undefined;
  }
  return {
    key: `indexerDown:${serviceId}`,
    cause: 'indexerDown',
    serviceId,
    managerId: serviceId,
    downloadIds: [],
    evidence: { messages: failingNames },
    steps: [],
  };
}

export function isEveryIndexerFailing({ indexers }: IndexerManagerSnapshot): boolean {
  const enabledIndexers = indexers.filter(({ status }) => status !== 'disabled');
  return enabledIndexers.length > 0 && enabledIndexers.every(({ status }) => status === 'failing');
}
