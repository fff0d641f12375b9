import type { DownloadClientStatus } from '@media-control/services/model/download-client';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { Sheet } from '@/ui/navigation/sheet';

import { listSpeedLimits } from './speed-limit-options';
import { useClientStatuses } from './use-client-statuses';

/** On a narrower screen, a logo leaves too little room for a name such as "Transmission". */
const MIN_LOGO_SCREEN_WIDTH = 360;

export function SpeedLimitSheet(): ReactNode {
  const { formatMessage } = useI18n();
  const statusResults = useClientStatuses();

  return (
    <Sheet title={formatMessage('downloads.limit.title')} subtitle={formatMessage('downloads.limit.explanation')}>
      {statusResults.map((result) => (
        <ClientSpeedLimit key={result.service.id} {...result} />
      ))}
    </Sheet>
  );
}

function ClientSpeedLimit({ service, data: status, error }: ServiceResult<DownloadClientStatus>): ReactNode {
  const { formatMessage, formatBytes, formatSpeed } = useI18n();
  const hasLogo = useScreenWidth() >= MIN_LOGO_SCREEN_WIDTH;
  const limitChange = useServiceAction({
    service,
    capability: 'downloadClient',
    write: (client, limit: { speedLimitBps?: number }) => client.setSpeedLimit(limit),
  });

  if (!status) {
    return error ? (
      <ServiceErrorMessage layout="notice" service={service} error={error} />
    ) : (
      <ListSkeleton rowCount={1} leading="tile" />
    );
  }

  const { speedLimitBps } = limitChange.isPending ? limitChange.variables : status;
  const { freeBytes } = status;
  return (
    <>
      <ListGroup>
        <PickerRow
          title={service.name}
          subtitle={
            freeBytes === undefined
              ? undefined
              : formatMessage('downloads.limit.freeSpace', { size: formatBytes(freeBytes) })
          }
          leading={hasLogo && <ServiceLogo type={service.type} />}
          options={[
            { value: undefined, label: formatMessage('downloads.limit.none') },
            ...listSpeedLimits(speedLimitBps).map((value) => ({ value, label: formatSpeed(value) })),
          ]}
          value={speedLimitBps}
          isDisabled={limitChange.writeBlock !== undefined}
          onChange={(value) => limitChange.mutate({ speedLimitBps: value })}
        />
      </ListGroup>
      <WriteBlockNote service={service} />
    </>
  );
}
