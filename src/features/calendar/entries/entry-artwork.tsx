import type { ScheduledRelease } from '@media-control/services/model/calendar';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';

import { TitleArtwork } from '@/features/titles/title-artwork';

export function EntryArtwork({ entry, width }: { entry: ScheduledRelease; width: number }): ReactNode {
  return entry.kind === 'album' ? (
    <TitleArtwork image={entry.album.cover} shape="square" placeholderIcon={Music} width={width} />
  ) : (
    <TitleArtwork image={entry.title.poster} shape="poster" width={width} />
  );
}
