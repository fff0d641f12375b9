import type { EntityCommand } from '@media-control/services/model/smart-home';

import { writeToService } from '@/connections/call-service';
import { useRuntime } from '@/connections/runtime-context';
import { useWriteBlock } from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';
import { useShowWriteError } from '@/features/service-state/use-show-write-error';

import { addPendingCommand, type HomeStore } from './home-store';

/** How long a device has to report the effect of a command that the service accepted. */
export const CONFIRMATION_TIMEOUT_MS = 5_000;

export interface HomeControls {
  store: HomeStore;
  isDisabled: boolean;
  sendCommand: (entityId: string, command: EntityCommand) => void;
}

/** Commands show their effect at once, and are rolled back when they fail or the device does not follow. */
export function useHomeControls(service: Service, store: HomeStore): HomeControls {
  const runtime = useRuntime();
  const showWriteError = useShowWriteError();
  const isDisabled = useWriteBlock(service.id) !== undefined;

  // A mutation hook would render the whole list again for each command.
  function sendCommand(entityId: string, command: EntityCommand): void {
    const removePendingCommand = addPendingCommand(store, { entityId, command });
    writeToService(runtime, { serviceId: service.id, capability: 'smartHome' }, (smartHome) =>
      smartHome.sendCommand({ entityId, command }),
    ).then(
      () => setTimeout(removePendingCommand, CONFIRMATION_TIMEOUT_MS),
      (error: unknown) => {
        removePendingCommand();
        showWriteError(service, error);
      },
    );
  }

  return { store, isDisabled, sendCommand };
}
