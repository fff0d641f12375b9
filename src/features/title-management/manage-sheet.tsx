import type { TitleIdentity } from '@media-control/services/model/title';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { managedTitleQuery } from '@/connections/queries/library-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { ServiceLogo } from '@/features/services/service-logo';
import { parseTitleLink } from '@/features/titles/title-link';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';

import { DeleteTitleButton } from './delete-title-button';
import { getManagerIdentity } from './managed-title-link';
import { SearchActions } from './search-actions';
import { TitleRemovedMessage } from './title-removed-message';
import { TitleSettings } from './title-settings';

/** Manages the title on the one library manager that the route's `serviceId` names. */
export function ManageSheet(): ReactNode {
  const { formatMessage } = useI18n();
  const link = parseTitleLink(useLocalSearchParams());
  const service = useServices('libraryManager').find(({ id }) => id === link?.serviceId);
  const identity = link && getManagerIdentity(link);

  if (service && identity) {
    return <ManagedTitleSheet service={service} identity={identity} />;
  }
  return (
    <Sheet title={formatMessage('manage.open')}>
      <TitleRemovedMessage layout="card" />
    </Sheet>
  );
}

function ManagedTitleSheet({ service, identity }: { service: Service; identity: TitleIdentity }): ReactNode {
  const { formatBytes } = useI18n();
  const result = useServiceQuery(managedTitleQuery, { service, parameters: identity });
  const { name, sizeBytes } = result.data ?? {};

  return (
    <Sheet
      title={service.name}
      subtitle={joinDetails([name, sizeBytes ? formatBytes(sizeBytes) : undefined])}
      leading={<ServiceLogo type={service.type} />}
    >
      <QueryView result={result} skeleton={<ListSkeleton rowCount={4} leading="tile" />} errorLayout="notice">
        {(title) =>
          title ? (
            <>
              <WriteBlockNote service={service} />
              <TitleSettings service={service} title={title} />
              <SearchActions service={service} title={title} />
              <DeleteTitleButton service={service} title={title} />
            </>
          ) : (
            <TitleRemovedMessage layout="card" />
          )
        }
      </QueryView>
    </Sheet>
  );
}
