import type { ArtistAddOptions, LookupArtist } from '@media-control/services/model/music-manager';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import Music from 'lucide-react-native/icons/music';
import { type ReactNode, useState } from 'react';

import { useServiceQuery, useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { QueryView } from '@/features/service-state/query-view';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';
import { FieldError } from '@/ui/components/fields/field-error';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Sheet } from '@/ui/navigation/sheet';

import { describeArtist } from '../describe-artist';
import { OptionPickers } from './option-pickers';
import { artistAddChoicesQuery, artistLookupQuery } from './queries';
import { resolveAddOptions } from './resolve-add-options';

type SheetParameters = Partial<Record<'serviceId' | 'query' | 'musicBrainzId', string>>;

/** Opens on an artist that Music has looked up. A link to any other leads to Music. */
export function AddArtistSheet(): ReactNode {
  const { serviceId, query = '', musicBrainzId } = useLocalSearchParams<SheetParameters>();
  const service = useService(serviceId);
  const targets = service ? [{ service, parameters: { query } }] : [];
  const [result] = useTargetQueries(artistLookupQuery, targets, { staleTimeMs: Infinity });
  const artist = result?.data?.find((candidate) => candidate.musicBrainzId === musicBrainzId);

  return service && artist ? <AddArtistForm service={service} artist={artist} /> : <Redirect href="/music" />;
}

function AddArtistForm({ service, artist }: { service: Service; artist: LookupArtist }): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const [changes, setChanges] = useState<Partial<ArtistAddOptions>>({});
  const result = useServiceQuery(artistAddChoicesQuery, { service, parameters: {} });
  const options = resolveAddOptions(result.data?.rootFolders ?? [], changes);
  const addition = useServiceAction({
    service,
    capability: 'musicManager',
    write: (manager, addOptions: ArtistAddOptions) => manager.addArtist({ ...addOptions, artist }),
    onSuccess: () =>
      showToast({
        kind: 'success',
        title: formatMessage('requestSheet.added', { title: artist.name, service: service.name }),
      }),
  });

  return (
    <Sheet
      title={artist.name}
      subtitle={describeArtist(artist)}
      leading={<TitleArtwork image={artist.portrait} shape="square" placeholderIcon={Music} width={64} />}
      footer={
        <Button
          label={formatMessage('music.add.heading', { service: service.name })}
          isLoading={addition.isPending}
          isDisabled={options === undefined || addition.writeBlock !== undefined}
          onPress={() => options && addition.mutate(options, { onSuccess: () => router.back() })}
        />
      }
    >
      <QueryView result={result} errorLayout="notice" skeleton={<ListSkeleton leading="none" />}>
        {(choices) =>
          options ? (
            <OptionPickers
              choices={choices}
              options={options}
              onChange={(change) => setChanges({ ...changes, ...change })}
            />
          ) : (
            <FieldError message={formatMessage('requestSheet.block.notConfigured', { service: service.name })} />
          )
        }
      </QueryView>
      <WriteBlockNote service={service} />
    </Sheet>
  );
}
