import type { ReactNode } from 'react';

import { Text } from '@/ui/components/text';
import { DetailPane } from '@/ui/navigation/detail-pane';

import type { ContainerProps } from '../container-route';
import { ContainerDetails } from './container-details';

export function ContainerPane({ service, entry }: ContainerProps): ReactNode {
  return (
    <DetailPane>
      <Text role="heading" variant="title">
        {entry.container.name}
      </Text>
      <ContainerDetails service={service} entry={entry} layout="stacked" />
    </DetailPane>
  );
}
