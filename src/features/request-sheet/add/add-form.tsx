import type { LookupTitle, NewManagedTitle } from '@media-control/services/model/library-manager';
import { type ReactNode, useState } from 'react';

import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';

import { listSelectedSeasons, type SeasonOption } from '../season-options';
import { SeasonPicker } from '../season-picker';
import { type SubmitBlock, SubmitFooter } from '../submit-footer';
import { FieldsPlaceholder, TitleSheet } from '../title-sheet';
import { AddPickers } from './add-pickers';
import { useAddOptions } from './use-add-options';
import { useAddTitle } from './use-add-title';

interface AddFormProps {
  heading: string;
  title: LookupTitle;
  managers: Service[];
  managerIdsWithTitle: string[];
  initialService: Service;
}

export function AddForm({ heading, title, managers, managerIdsWithTitle, initialService }: AddFormProps): ReactNode {
  const { formatMessage } = useI18n();
  const [serviceId, setServiceId] = useState(initialService.id);
  const [excludedSeasonNumbers, setExcludedSeasonNumbers] = useState<number[]>([]);
  const service = managers.find(({ id }) => id === serviceId) ?? initialService;
  const optionsState = useAddOptions(service);
  const mutation = useAddTitle(service);

  const { options, isLoaded, results } = optionsState;
  const seasons = title.seasonNumbers.map((seasonNumber): SeasonOption => ({
    seasonNumber,
    availability: 'notRequested',
  }));
  const seasonNumbers = seasons.length > 0 ? listSelectedSeasons(seasons, excludedSeasonNumbers) : undefined;

  function changeService(newServiceId: string): void {
    mutation.reset();
    setServiceId(newServiceId);
  }

  function createNewTitle(): NewManagedTitle | undefined {
    if (!options || seasonNumbers?.length === 0) {
      return undefined;
    }
    const { mediaType, tmdbId, tvdbId, imdbId } = title;
    return { mediaType, tmdbId, tvdbId, imdbId, ...options, seasons: seasonNumbers, shouldSearch: true };
  }

  function findSubmitBlock(): SubmitBlock | undefined {
    if (managerIdsWithTitle.includes(service.id)) {
      return 'alreadyAdded';
    }
    return isLoaded && !options ? 'notConfigured' : undefined;
  }

  return (
    <TitleSheet
      heading={heading}
      title={title}
      footer={
        <SubmitFooter
          service={service}
          label={formatMessage('requestSheet.add', { count: seasonNumbers?.length ?? 0 })}
          mutation={mutation}
          variables={createNewTitle()}
          submitBlock={findSubmitBlock()}
        />
      }
    >
      <AddPickers
        managers={managers}
        serviceId={service.id}
        optionsState={optionsState}
        isServerLocked={mutation.isPending}
        onServiceChange={changeService}
      />
      {!isLoaded && <FieldsPlaceholder results={results} />}
      <SeasonPicker
        seasons={seasons}
        excludedSeasonNumbers={excludedSeasonNumbers}
        onChange={setExcludedSeasonNumbers}
      />
    </TitleSheet>
  );
}
