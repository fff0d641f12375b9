import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Avatar } from '@/ui/components/media/avatar';

/** The sample profile while it is active. It has no menu, because it cannot be renamed or deleted. */
export function SampleProfileCard(): ReactNode {
  const { formatMessage } = useI18n();
  const services = useServices();
  const name = formatMessage('shell.sampleProfile');

  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={joinDetails([
          formatMessage('profiles.active'),
          formatMessage('profiles.serviceCount', { count: services.length }),
        ])}
      />
    </ListGroup>
  );
}
