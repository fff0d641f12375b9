import type { PublishedPort } from '@media-control/services/model/container-host';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

import type { ContainerProps } from '../container-route';
import { formatImageName } from '../format-image-name';

function formatPort({ hostPort, containerPort, protocol }: PublishedPort): string {
  return `${hostPort} → ${containerPort}/${protocol}`;
}

export function ContainerFacts({ service, entry: { container, environmentName } }: ContainerProps): ReactNode {
  const { formatMessage } = useI18n();
  const { image, stackName, ports } = container;

  return (
    <Section title={formatMessage('containers.facts.title')}>
      <ListGroup>
        <ListRow title={formatMessage('containers.facts.image')} value={formatImageName(image)} />
        {stackName !== undefined && <ListRow title={formatMessage('containers.facts.stack')} value={stackName} />}
        <ListRow title={formatMessage('containers.facts.host')} value={environmentName ?? service.name} />
        {ports.length > 0 && (
          <ListRow title={formatMessage('containers.facts.ports')} value={ports.map(formatPort).join('\n')} />
        )}
      </ListGroup>
    </Section>
  );
}
