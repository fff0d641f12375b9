import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useConnectionSummary } from '@/connections/use-services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';

import type { ContainerProps } from '../container-route';
import { LogPreview } from '../logs/log-preview';
import { UsageCard } from '../usage/usage-card';
import { ContainerFacts } from './container-facts';
import { StatusCard } from './status-card';
import { UpdateCard } from './update-card';
import { useContainerActions } from './use-container-actions';

const LOG_LINE_COUNTS = { stacked: 6, sideBySide: 28 };

interface ContainerDetailsProps extends ContainerProps {
  /** `sideBySide` gives the log its own column. */
  layout: keyof typeof LOG_LINE_COUNTS;
}

export function ContainerDetails({ service, entry, layout }: ContainerDetailsProps): ReactNode {
  const { formatMessage } = useI18n();
  const { id, isLogRestricted } = entry.container;
  const controls = <ContainerControls service={service} entry={entry} />;
  const log = !isLogRestricted && (
    <LogPreview key={id} service={service} entry={entry} lineCount={LOG_LINE_COUNTS[layout]} />
  );
  const facts = <ContainerFacts service={service} entry={entry} />;

  if (layout === 'stacked' || isLogRestricted) {
    return (
      <>
        {controls}
        {log}
        {facts}
      </>
    );
  }
  return (
    <Columns
      widthRatio={0.8}
      primary={
        <>
          <Section title={formatMessage('containers.statusTitle')}>{controls}</Section>
          {facts}
        </>
      }
      secondary={log}
    />
  );
}

function ContainerControls({ service, entry }: ContainerProps): ReactNode {
  const { container, update } = entry;
  const { formatMessage } = useI18n();
  const getButtonAction = useContainerActions(service, container);
  const isConnected = useConnectionSummary(service.id)?.error === undefined;

  return (
    <>
      <StatusCard container={container} getButtonAction={getButtonAction} />
      {container.allowedActions.length > 0 ? (
        <WriteBlockNote service={service} />
      ) : (
        <Footnote icon={Lock}>{formatMessage('containers.readOnly', { service: service.name })}</Footnote>
      )}
      {update && <UpdateCard service={service} entry={entry} action={getButtonAction('update')} />}
      {isConnected && container.state === 'running' && <UsageCard container={container} />}
    </>
  );
}
