import type { MediaRequest } from '@media-control/services/model/request-manager';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';

import { requestPermissionsQuery, requestsQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useRuntime } from '@/connections/runtime-context';
import { useRole } from '@/connections/use-role';
import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import type { SwipeAction } from '@/ui/components/lists/swipeable-row';

import { applyCommand, listAllowedCommands, type RequestCommand } from './request-commands';
import { useRequestTitle } from './use-request-title';

export interface CommandAction extends SwipeAction {
  command: RequestCommand;
  isRunning: boolean;
}

/** A list recycles its rows, so a running write carries its own request. */
interface CommandVariables {
  command: RequestCommand;
  requestId: string;
  successMessage: string;
}

const COMMAND_STYLES: Record<RequestCommand, Pick<SwipeAction, 'icon' | 'tone' | 'isDestructive'>> = {
  approve: { icon: Check, tone: 'success' },
  decline: { icon: X, tone: 'warning' },
  cancel: { icon: Trash, tone: 'danger', isDestructive: true },
};

/** The commands that the signed-in user may run on `request`. Declining and cancelling ask first. */
export function useRequestActions(service: Service, request: MediaRequest): CommandAction[] {
  const runtime = useRuntime();
  const role = useRole();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const { title } = useRequestTitle(request);
  const permissions = useServiceQuery(requestPermissionsQuery, { service, parameters: {} }).data;
  const mutation = useServiceAction({
    service,
    capability: 'requestManager',
    write: (manager, { command, requestId }: CommandVariables) => manager[`${command}Request`]({ requestId }),
    onSuccess: (_, { command, requestId, successMessage }) => {
      const { queryKey } = requestsQuery.getOptions(runtime, { service, parameters: {} });
      runtime.queryClient.setQueryData<MediaRequest[]>(
        queryKey,
        (requests) => requests && applyCommand(requests, requestId, command),
      );
      showToast({ kind: 'success', title: successMessage });
    },
  });
  const runningCommand =
    mutation.isPending && mutation.variables.requestId === request.id ? mutation.variables.command : undefined;
  const values = { title: title.name, name: request.requestedBy, service: service.name, status: request.status };

  function confirmCommand(command: 'decline' | 'cancel'): Promise<boolean> {
    return confirm({
      title: formatMessage(`requests.${command}.question`, values),
      message: formatMessage(`requests.${command}.consequence`, values),
      confirmLabel: formatMessage(command === 'decline' ? 'requests.decline.confirm' : 'requests.cancel', values),
      cancelLabel: formatMessage('requests.keep'),
      isDestructive: true,
    });
  }

  async function runCommand(command: RequestCommand): Promise<void> {
    if (command === 'approve' || (await confirmCommand(command))) {
      const successMessage = formatMessage(`requests.${command}.done`, values);
      mutation.mutate({ command, requestId: request.id, successMessage });
    }
  }

  const commands = permissions && role === 'owner' ? listAllowedCommands(request, permissions) : [];
  return commands.map((command) => ({
    ...COMMAND_STYLES[command],
    command,
    label: formatMessage(`requests.${command}`, values),
    isRunning: command === runningCommand,
    isDisabled: mutation.writeBlock !== undefined || runningCommand !== undefined,
    onSelect: () => void runCommand(command),
  }));
}
