import type { AlertPublisher, AlertTarget } from '@media-control/services/model/alerts';

export function createAlertPublisher(): AlertPublisher {
  const connectedKinds = new Set<AlertTarget['kind']>();

  return {
    async addAlertConnection({ kind }) {
      const outcome = connectedKinds.has(kind) ? 'alreadyPresent' : 'created';
      connectedKinds.add(kind);
      return outcome;
    },
  };
}
