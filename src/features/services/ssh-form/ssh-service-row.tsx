import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { ServiceLogo } from '../service-logo';
import { ServiceRow } from '../service-row';
import { useHostKeyRecord } from './use-host-key-record';

/** The address probe does not see the host key, so its status alone would call a blocked server connected. */
export function SshServiceRow({ service }: { service: Service }): ReactNode {
  const { formatMessage } = useI18n();
  const changedKey = useHostKeyRecord(service.id).data?.changedKey;

  return changedKey ? (
    <ListRow
      leading={<ServiceLogo type={service.type} />}
      title={service.name}
      subtitle={formatMessage('hostKey.changed.title')}
      trailing={<Badge tone="danger" label={formatMessage('hostKey.blocked')} />}
    />
  ) : (
    <ServiceRow service={service} />
  );
}
