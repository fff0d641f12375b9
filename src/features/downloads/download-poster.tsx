import File from 'lucide-react-native/icons/file';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TitleArtwork } from '@/features/titles/title-artwork';

import type { EntryContent } from './entries/download-entry';
import { useEntryTitle } from './entries/use-entry-title';

export const POSTER_WIDTH = 46;

export function DownloadPoster({ entry }: { entry: EntryContent }): ReactNode {
  const title = useEntryTitle(entry);
  const album = entry.queueItem?.album;
  return (
    <TitleArtwork
      image={album?.cover ?? title?.poster}
      shape={album ? 'square' : 'poster'}
      placeholderIcon={title ? undefined : File}
      width={POSTER_WIDTH}
      style={styles.poster}
    />
  );
}

const styles = StyleSheet.create({
  poster: { alignSelf: 'flex-start' },
});
