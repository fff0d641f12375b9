import type { ManagedEpisode } from '@media-control/services/model/library-manager';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type ReactNode, useState } from 'react';

import { managedEpisodesQuery } from '@/connections/queries/library-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { PickerRow } from '@/ui/components/lists/picker-row';

import { FileRow } from './file-row';
import { ImportForm, type MatcherProps } from './import-form';
import { suggestEpisodes } from './match-files';

export function EpisodeMatcher(props: MatcherProps): ReactNode {
  const { manager, candidates } = props;
  const { itemId } = props.title;
  const { formatMessage } = useI18n();
  const episodeResult = useServiceQuery(managedEpisodesQuery, { service: manager, parameters: { itemId } });
  const [selectedSeasonNumber, setSelectedSeasonNumber] = useState<number>();
  const [selectedEpisodesByPath, setSelectedEpisodesByPath] = useState<Record<string, ManagedEpisode[]>>({});

  const allEpisodes = episodeResult.data ?? [];
  const matches = candidates.map((candidate) => ({
    candidate,
    episodes: selectedEpisodesByPath[candidate.path] ?? suggestEpisodes(candidate, allEpisodes, selectedSeasonNumber),
  }));
  const importedMatches = matches.filter(({ episodes }) => episodes.length > 0);
  const files = importedMatches.map(({ candidate, episodes }) => ({
    path: candidate.path,
    itemId,
    episodeIds: episodes.map(({ episodeId }) => episodeId),
  }));
  const seasonNumbers = uniq(allEpisodes.map((episode) => episode.seasonNumber));
  const seasonNumber = selectedSeasonNumber ?? importedMatches[0]?.episodes[0]?.seasonNumber ?? seasonNumbers.at(-1);

  const seasonRow = (
    <PickerRow
      title={formatMessage('doctor.import.season')}
      options={seasonNumbers.map((value) => ({ value, label: formatMessage('title.season', { seasonNumber: value }) }))}
      value={seasonNumber}
      onChange={setSelectedSeasonNumber}
    />
  );

  return (
    <ImportForm {...props} files={files} seasonRow={seasonRow}>
      <QueryView result={episodeResult} skeleton={<ListSkeleton leading="none" />} errorLayout="notice">
        {() => (
          <ListGroup>
            {matches.map(({ candidate, episodes }) => (
              <FileRow key={candidate.path} candidate={candidate}>
                <EpisodePicker
                  seasonEpisodes={allEpisodes.filter((episode) => episode.seasonNumber === seasonNumber)}
                  value={episodes}
                  onChange={(value) =>
                    setSelectedEpisodesByPath({ ...selectedEpisodesByPath, [candidate.path]: value })
                  }
                />
              </FileRow>
            ))}
          </ListGroup>
        )}
      </QueryView>
    </ImportForm>
  );
}

interface EpisodePickerProps {
  seasonEpisodes: ManagedEpisode[];
  /** Empty skips the file. The manager may have matched one file to several episodes. */
  value: ManagedEpisode[];
  onChange: (value: ManagedEpisode[]) => void;
}

function EpisodePicker({ seasonEpisodes, value, onChange }: EpisodePickerProps): ReactNode {
  const { formatMessage, formatEpisodeNumber } = useI18n();
  const formatNames = (episodes: ManagedEpisode[]): string => episodes.map(({ name }) => name).join(', ');
  const formatLabel = (episodes: ManagedEpisode[]): string =>
    episodes.length === 0
      ? formatMessage('doctor.import.skip')
      : episodes.map((episode) => formatEpisodeNumber(episode.seasonNumber, episode.episodeNumber)).join(', ');
  const choices = uniqBy([[], ...seasonEpisodes.map((episode) => [episode]), value], formatLabel);

  return (
    <PickerRow
      title={value.length === 0 ? formatMessage('doctor.import.unmatched') : formatNames(value)}
      subtitle={value.some(({ file }) => file) ? formatMessage('doctor.import.replacesFile') : undefined}
      options={choices.map((episodes) => ({
        value: formatLabel(episodes),
        label: formatLabel(episodes),
        detail: episodes.length === 0 ? undefined : formatNames(episodes),
      }))}
      value={formatLabel(value)}
      onChange={(label) => onChange(choices.find((episodes) => formatLabel(episodes) === label) ?? [])}
    />
  );
}
