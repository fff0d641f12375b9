import type { ReactNode } from 'react';

import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { StatusDot } from '@/ui/components/status/status-dot';
import type { Tone } from '@/ui/theme/themes';

import type { SourceResult } from './connect-services';

const OUTCOME_TONES: Record<SourceResult['outcome'], Tone> = {
  created: 'success',
  alreadyPresent: 'success',
  occupied: 'neutral',
  unsupported: 'neutral',
  unreachable: 'warning',
  failed: 'warning',
};

export function SourceResults({ results }: { results: SourceResult[] }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <ListGroup>
      {results.map(({ service, outcome }) => (
        <ListRow
          key={service.id}
          leading={<ServiceLogo type={service.type} size={34} />}
          title={service.name}
          subtitle={formatMessage(`alerts.outcome.${outcome}`)}
          trailing={<StatusDot tone={OUTCOME_TONES[outcome]} />}
        />
      ))}
    </ListGroup>
  );
}
