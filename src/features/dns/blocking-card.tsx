import type { BlockingState } from '@media-control/services/model/dns-blocker';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { useNativeViews } from '@/ui/native-views/native-views';

import { describeBlockingState } from './describe-blocking-state';
import { PauseButtons, PauseCountdown } from './pause-controls';
import { useBlockingCommand } from './use-blocking-commands';

const STATUS_ICONS = { enabled: ShieldCheck, paused: Timer, disabled: ShieldOff, unknown: ShieldAlert };

export function BlockingCard({ service, state }: { service: Service; state: BlockingState }): ReactNode {
  const i18n = useI18n();
  const { Switch } = useNativeViews();
  const { mutate, isPending, variables, writeBlock } = useBlockingCommand(service);
  const { tone, title, detail } = describeBlockingState(state, i18n);
  const pendingCommand = isPending ? variables : undefined;
  const isDisabled = isPending || writeBlock !== undefined;
  const commandProps = { pendingCommand, isDisabled, onCommand: mutate };

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={STATUS_ICONS[state.status]} tone={tone} size={44} />}
          title={title}
          subtitle={detail}
          control={
            <Switch
              label={i18n.formatMessage('dns.blocking')}
              value={pendingCommand ? pendingCommand.type === 'enable' : state.status === 'enabled'}
              isDisabled={isDisabled}
              onValueChange={(isEnabled) => mutate({ type: isEnabled ? 'enable' : 'disable' })}
            />
          }
        />
        {state.status === 'enabled' && <PauseButtons {...commandProps} />}
        {state.status === 'paused' && <PauseCountdown resumesAtMs={state.resumesAtMs} {...commandProps} />}
      </ListGroup>
      <WriteBlockNote service={service} />
    </>
  );
}
