import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Footnote } from '@/ui/components/lists/footnote';

import type { ContainerProps } from '../container-route';
import { LogPreview } from '../logs/log-preview';
import { UsageCard } from '../usage/usage-card';
import { ContainerFacts } from './container-facts';
import { StatusCard } from './status-card';
import { UpdateCard } from './update-card';
import { useContainerActions } from './use-container-actions';

export function ContainerDetails({ service, entry }: ContainerProps): ReactNode {
  const { container, update } = entry;
  const { formatMessage } = useI18n();
  const getButtonAction = useContainerActions(service, container);

  return (
    <>
      <StatusCard container={container} getButtonAction={getButtonAction} />
      {container.allowedActions.length > 0 ? (
        <WriteBlockNote service={service} />
      ) : (
        <Footnote icon={Lock}>{formatMessage('containers.readOnly', { service: service.name })}</Footnote>
      )}
      {update && <UpdateCard service={service} entry={entry} action={getButtonAction('update')} />}
      {container.state === 'running' && <UsageCard container={container} />}
      {!container.isLogRestricted && <LogPreview key={container.id} service={service} entry={entry} />}
      <ContainerFacts service={service} entry={entry} />
    </>
  );
}
