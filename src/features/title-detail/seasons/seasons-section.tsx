import { type ReactNode, useState } from 'react';

import { managedEpisodesQuery } from '@/connections/queries/library-manager-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useI18n } from '@/i18n/use-i18n';
import { SegmentedControl } from '@/ui/components/controls/segmented-control';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

import type { TitleRecords } from '../records/title-records';
import { getPollIntervalsMs } from '../timeline/poll-intervals';
import type { ProgressStatus } from '../timeline/title-progress';
import { EpisodeList } from './episode-list';
import { mergeSeasons } from './merge-seasons';
import { SeasonHeader } from './season-header';

interface SeasonsSectionProps {
  records: TitleRecords;
  status: ProgressStatus | undefined;
}

/** Lists episodes where a service knows them, else only seasons. With several managers, one is shown at a time. */
export function SeasonsSection({ records, status }: SeasonsSectionProps): ReactNode {
  const { catalogRecord, managerRecords } = records;
  const [libraryRecord] = records.libraryRecords;
  const { formatMessage } = useI18n();
  const [selectedManagerId, setSelectedManagerId] = useState<string>();
  const managerRecord = managerRecords.find(({ service }) => service.id === selectedManagerId) ?? managerRecords[0];
  const [episodesResult] = useTargetQueries(
    managedEpisodesQuery,
    managerRecord ? [{ service: managerRecord.service, parameters: { itemId: managerRecord.title.itemId } }] : [],
    { pollIntervalMs: getPollIntervalsMs(status).libraryManager },
  );

  const seasons = mergeSeasons({
    catalogSeasons: catalogRecord?.title.seasons,
    managedSeasons: managerRecord?.title.seasons,
    managedEpisodes: episodesResult?.data,
    playableItems: libraryRecord?.episodes,
    downloads: managerRecord?.downloads,
  });
  const hasEpisodes = seasons.some(({ episodes }) => episodes.length > 0);

  if (!hasEpisodes && episodesResult?.isLoading) {
    return (
      <Section size="large" title={formatMessage('title.episodes')}>
        <ListSkeleton leading="tile" />
      </Section>
    );
  }
  if (seasons.length === 0) {
    return null;
  }
  return (
    <Section size="large" title={formatMessage(hasEpisodes ? 'title.episodes' : 'title.seasons')}>
      {managerRecord && managerRecords.length > 1 && (
        <SegmentedControl
          label={formatMessage('title.episodes.server')}
          options={managerRecords.map(({ service }) => ({ value: service.id, label: service.name }))}
          value={managerRecord.service.id}
          onChange={setSelectedManagerId}
        />
      )}
      {hasEpisodes ? (
        <EpisodeList seasons={seasons} managerRecord={managerRecord} libraryRecord={libraryRecord} />
      ) : (
        <ListGroup>
          {seasons.map((season) => (
            <SeasonHeader key={season.seasonNumber} season={season} managerRecord={managerRecord} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
