import type { TitleIdentity } from '@media-control/services/model/title';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';

import { lookupTitleQuery, managedTitleQuery } from '@/connections/queries/library-manager-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import { useLibraryManagers } from '@/connections/use-services';
import { selectWriteBlock } from '@/connections/write-gate';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { getManagerIdentity } from '@/features/title-management/managed-title-link';
import { useI18n } from '@/i18n/use-i18n';

import { FieldsPlaceholder, TitleSheet } from '../title-sheet';
import { AddForm } from './add-form';

/** Looks the title up, and starts the form on the first library manager that can take it. */
export function AddTitleSheet({ identity }: { identity: TitleIdentity }): ReactNode {
  const { formatMessage } = useI18n();
  const { mediaType } = identity;
  const managers = useLibraryManagers(mediaType);
  const lookupResults = useTargetQueries(
    lookupTitleQuery,
    managers.map((service) => ({ service, parameters: identity })),
  );
  const title = lookupResults.find(({ data }) => data)?.data ?? undefined;

  const parameters = getManagerIdentity(title ?? identity);
  const managedResults = useTargetQueries(
    managedTitleQuery,
    parameters ? managers.map((service) => ({ service, parameters })) : [],
  );
  const managerIdsWithTitle = managedResults.filter(({ data }) => data).map(({ service }) => service.id);
  const initialService = useRuntimeState((state) => {
    const candidates = managers.filter(({ id }) => !managerIdsWithTitle.includes(id));
    return candidates.find(({ id }) => !selectWriteBlock(state, id)) ?? candidates[0] ?? managers[0];
  });
  const heading = formatMessage('requestSheet.add.heading', { mediaType });

  if (title && initialService && !managedResults.some(({ isLoading }) => isLoading)) {
    return (
      <AddForm
        heading={heading}
        title={title}
        managers={managers}
        managerIdsWithTitle={managerIdsWithTitle}
        initialService={initialService}
      />
    );
  }
  return (
    <TitleSheet heading={heading} title={title}>
      {managers.length > 0 ? (
        <FieldsPlaceholder results={[...lookupResults, ...managedResults]} />
      ) : (
        <NoServiceMessage
          capability="libraryManager"
          layout="card"
          icon={ServerOff}
          title={formatMessage('requestSheet.noService.title')}
          message={formatMessage('requestSheet.noService.message', { mediaType })}
        />
      )}
    </TitleSheet>
  );
}
