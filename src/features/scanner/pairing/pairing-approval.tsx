import type { Permission } from '@media-control/companion-protocol/permissions';
import { type ReactNode, useState } from 'react';

import type { ServiceAddress } from '@/database/schema/services';
import { PERMISSION_STYLES } from '@/features/companion/permission-styles';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Section } from '@/ui/components/layout/section';
import { CheckboxRow } from '@/ui/components/lists/checkbox-row';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { IconTile } from '@/ui/components/status/icon-tile';
import { FormScreen } from '@/ui/navigation/form-screen';

import { togglePermission } from './permission-selection';
import { ServerSummary } from './server-summary';

interface PairingApprovalProps {
  address: ServiceAddress;
  offeredPermissions: Permission[];
  isPairing: boolean;
  onApprove: (permissions: Permission[]) => void;
}

export function PairingApproval({
  address,
  offeredPermissions,
  isPairing,
  onApprove,
}: PairingApprovalProps): ReactNode {
  const { formatMessage } = useI18n();
  const [permissions, setPermissions] = useState(offeredPermissions);

  const approveButton = (
    <Button
      label={formatMessage('pairing.approve')}
      isLoading={isPairing}
      isDisabled={permissions.length === 0}
      onPress={() => onApprove(permissions)}
    />
  );

  return (
    <FormScreen footer={approveButton}>
      <ServerSummary address={address} isConnected />
      <Section title={formatMessage('pairing.permissions')}>
        <ListGroup>
          {offeredPermissions.map((permission) => (
            <CheckboxRow
              key={permission}
              leading={<IconTile {...PERMISSION_STYLES[permission]} />}
              title={formatMessage(`pairing.permission.${permission}.title`)}
              subtitle={formatMessage(`pairing.permission.${permission}.detail`)}
              isChecked={permissions.includes(permission)}
              isDisabled={isPairing}
              onToggle={() => setPermissions(togglePermission(permissions, permission))}
            />
          ))}
        </ListGroup>
        <Footnote>{formatMessage('pairing.permissions.note')}</Footnote>
      </Section>
    </FormScreen>
  );
}
