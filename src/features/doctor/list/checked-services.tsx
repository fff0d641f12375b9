import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { Spinner } from '@/ui/components/feedback/spinner';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';

import { useActiveFindings } from '../findings/use-findings';

function CheckStatus({ result: { service, error, isLoading } }: { result: ServiceResult<unknown> }): ReactNode {
  const { formatMessage } = useI18n();
  const count = useActiveFindings().filter(({ diagnosis }) => diagnosis.serviceId === service.id).length;

  if (isLoading) {
    return <Spinner />;
  }
  if (error) {
    return <Badge label={formatMessage('doctor.services.unchecked')} />;
  }
  return count > 0 ? (
    <Badge tone="warning" label={formatMessage('doctor.shortcut', { count })} />
  ) : (
    <Badge tone="success" icon={Check} label={formatMessage('doctor.services.healthy')} />
  );
}

export function CheckedServices({ results }: { results: ServiceResult<unknown>[] }): ReactNode {
  const { formatMessage } = useI18n();
  return (
    <Section title={formatMessage('doctor.services.title')}>
      <ListGroup>
        {results.map((result) => (
          <ListRow
            key={result.service.id}
            leading={<ServiceLogo type={result.service.type} size={28} />}
            title={result.service.name}
            trailing={<CheckStatus result={result} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
