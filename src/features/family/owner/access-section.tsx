import type { ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

import { hasManagedAccounts } from '../sharing';

/** The services that an invite opens, and how the member signs in to each. */
export function AccessSection({ services }: { services: Service[] }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    services.length > 0 && (
      <Section title={formatMessage('family.member.access')}>
        <ListGroup>
          {services.map((service) => (
            <ListRow
              key={service.id}
              leading={<ServiceLogo type={service.type} />}
              title={service.name}
              subtitle={formatMessage(
                hasManagedAccounts(service) ? 'family.member.newAccount' : 'family.member.existingAccount',
              )}
            />
          ))}
        </ListGroup>
      </Section>
    )
  );
}
