import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { MenuChip } from '@/ui/components/controls/menu-chip';
import { createChoiceMenuItems } from '@/ui/components/controls/options';
import { useNowMs } from '@/ui/use-now-ms';

import { PagedListGroup } from '../paged-list-group';
import type { LibraryRecord, ManagerRecord } from '../records/title-records';
import { EpisodeMenu } from './episode-menu';
import { EpisodeRow } from './episode-row';
import { findActiveSeason, type Season } from './merge-seasons';
import { SeasonHeader } from './season-header';

const INITIAL_EPISODE_COUNT = 13;
/** More seasons than this are chosen from a menu. */
const MAX_CHIP_COUNT = 3;

interface EpisodeListProps {
  seasons: Season[];
  managerRecord: ManagerRecord | undefined;
  libraryRecord: LibraryRecord | undefined;
}

export function EpisodeList({ seasons, managerRecord, libraryRecord }: EpisodeListProps): ReactNode {
  const { formatMessage } = useI18n();
  const nowMs = useNowMs();
  const [selectedNumber, setSelectedNumber] = useState<number>();
  const season = seasons.find(({ seasonNumber }) => seasonNumber === selectedNumber) ?? seasons[0];

  // Selected only once, so that the list does not switch when a download ends or an episode is marked as watched.
  const activeSeason = findActiveSeason(seasons);
  if (selectedNumber === undefined && activeSeason) {
    setSelectedNumber(activeSeason.seasonNumber);
  }

  const choices = createChoiceMenuItems({
    options: seasons.map(({ seasonNumber }) => ({
      value: seasonNumber,
      label: formatMessage('title.season', { seasonNumber }),
    })),
    value: season?.seasonNumber,
    onChange: setSelectedNumber,
  });

  return (
    <>
      {choices.length > 1 && (
        <View style={styles.chips}>
          {choices.length > MAX_CHIP_COUNT ? (
            <MenuChip
              label={formatMessage('title.seasons')}
              selectedLabel={choices.find(({ isSelected }) => isSelected)?.label}
              items={choices}
            />
          ) : (
            choices.map(({ label, isSelected, onSelect }) => (
              <Chip key={label} label={label} isSelected={isSelected} onPress={onSelect} />
            ))
          )}
        </View>
      )}
      {season && (
        <PagedListGroup
          key={season.seasonNumber}
          header={<SeasonHeader season={season} managerRecord={managerRecord} />}
          items={season.episodes}
          initialRowCount={INITIAL_EPISODE_COUNT}
          renderRow={(episode) => (
            <EpisodeRow
              key={episode.key}
              episode={episode}
              seriesBackdrop={libraryRecord?.title.backdrop ?? managerRecord?.title.backdrop}
              nowMs={nowMs}
              controls={<EpisodeMenu episode={episode} managerRecord={managerRecord} libraryRecord={libraryRecord} />}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm },
}));
