import { type Album, isAlbumComplete } from '@media-control/services/model/album';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Music from 'lucide-react-native/icons/music';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { TitleArtwork } from '@/features/titles/title-artwork';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { ListRow } from '@/ui/components/lists/list-row';

import { useMusicActions } from './use-music-actions';

interface AlbumRowProps {
  service: Service;
  album: Album;
  readAtMs: number;
  /** `YYYY-MM-DD` */
  today: string;
}

/** "2023 · 7 of 12 tracks" */
function describeReleasedAlbum(album: Album, { formatMessage }: I18n): string {
  const { releaseDate, trackCount, fileCount } = album;
  return joinDetails([
    releaseDate?.split('-')[0],
    isAlbumComplete(album)
      ? formatMessage('music.trackCount', { count: trackCount })
      : formatMessage('music.trackProgress', { fileCount, count: trackCount }),
  ]);
}

export function AlbumRow({ service, album, readAtMs, today }: AlbumRowProps): ReactNode {
  const { id, name, cover, isMonitored, releaseDate = today } = album;
  const i18n = useI18n();
  const actions = useMusicActions({ service, item: { kind: 'album', id }, name, isMonitored, readAtMs });
  const isReleased = releaseDate <= today;

  return (
    <ListRow
      leading={<TitleArtwork image={cover} shape="square" placeholderIcon={Music} width={56} />}
      title={name}
      subtitle={
        isReleased
          ? describeReleasedAlbum(album, i18n)
          : i18n.formatMessage('music.releaseDate', { date: i18n.formatCalendarDate(releaseDate) })
      }
      control={
        <View style={styles.controls}>
          {isReleased && !isAlbumComplete(album) && (
            <IconButton
              icon={Search}
              variant="raised"
              label={i18n.formatMessage('music.searchFor', { name })}
              isLoading={actions.isSearching}
              isDisabled={actions.isBlocked}
              onPress={actions.startSearch}
            />
          )}
          <IconButton
            icon={actions.isMonitored ? BookmarkCheck : Bookmark}
            variant="plain"
            color={actions.isMonitored ? 'accent' : undefined}
            label={i18n.formatMessage(actions.isMonitored ? 'music.unmonitor' : 'music.monitor', { name })}
            isDisabled={actions.isBlocked}
            onPress={() => actions.setMonitored(!actions.isMonitored)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
