import type { PlayableItem } from '@media-control/services/model/media-server';
import type { ReactNode } from 'react';

import { TitlePartMenu } from '@/features/title-management/title-part-menu';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import type { MenuItem } from '@/ui/native-views/native-views';

import { useSetPlayed } from '../actions/use-set-played';
import type { LibraryRecord, ManagerRecord } from '../records/title-records';
import type { Episode } from './merge-seasons';

interface EpisodeMenuProps {
  episode: Episode;
  managerRecord: ManagerRecord | undefined;
  libraryRecord: LibraryRecord | undefined;
}

/** The actions of whichever services hold the episode, in one menu. */
export function EpisodeMenu({ libraryRecord, ...menuProps }: EpisodeMenuProps): ReactNode {
  const { playableItem } = menuProps.episode;
  return libraryRecord && playableItem ? (
    <PlayableEpisodeMenu {...menuProps} libraryRecord={libraryRecord} playableItem={playableItem} />
  ) : (
    <BaseEpisodeMenu {...menuProps} playbackItems={[]} />
  );
}

function PlayableEpisodeMenu({
  libraryRecord,
  playableItem: { itemId, isPlayed },
  ...menuProps
}: EpisodeMenuProps & { libraryRecord: LibraryRecord; playableItem: PlayableItem }): ReactNode {
  const { formatMessage } = useI18n();
  const playedChange = useSetPlayed(libraryRecord);
  const playedItem: MenuItem = {
    label: formatMessage(isPlayed ? 'title.markUnwatched' : 'title.markWatched'),
    isDisabled: playedChange.writeBlock !== undefined,
    onSelect: () => playedChange.mutate({ itemId, isPlayed: !isPlayed }),
  };
  return <BaseEpisodeMenu {...menuProps} playbackItems={[playedItem]} />;
}

function BaseEpisodeMenu({
  episode: { name, managedEpisode },
  managerRecord,
  playbackItems,
}: Omit<EpisodeMenuProps, 'libraryRecord'> & { playbackItems: MenuItem[] }): ReactNode {
  const { formatMessage, formatEpisodeNumber } = useI18n();
  const label = formatMessage('common.actionsFor', { name });

  if (!managerRecord || !managedEpisode) {
    return <MenuButton label={label} variant="plain" items={playbackItems} />;
  }
  const { service, title } = managerRecord;
  return (
    <TitlePartMenu
      label={label}
      service={service}
      part={{ kind: 'episode', itemId: title.itemId, episodeId: managedEpisode.episodeId }}
      partName={joinDetails([
        title.name,
        formatEpisodeNumber(managedEpisode.seasonNumber, managedEpisode.episodeNumber),
      ])}
      isMonitored={managedEpisode.isMonitored}
      leadingItems={playbackItems}
    />
  );
}
