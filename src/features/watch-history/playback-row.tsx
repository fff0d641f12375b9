import type { PlayableItem } from '@media-control/services/model/media-server';
import type { ReactNode } from 'react';

import { useTitleByName } from '@/features/downloads/entries/use-entry-title';
import { formatItemNumber } from '@/features/titles/format-item-number';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { useOpenTitle } from '@/features/titles/use-open-title';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow, type ListRowProps } from '@/ui/components/lists/list-row';
import { ArtworkProgress } from '@/ui/components/media/artwork-progress';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

const THUMBNAIL_WIDTH = 84;

interface PlaybackRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing'> {
  item: PlayableItem;
  /** From 0 to 1. */
  progress?: number;
}

export function PlaybackRow({ item, progress, ...rowProps }: PlaybackRowProps): ReactNode {
  const i18n = useI18n();
  const formatDetails = useDetailFormatter();
  const openTitle = useOpenTitle();
  const title = useTitleByName({ name: item.titleName, seasonNumber: item.episode?.seasonNumber });

  return (
    <ListRow
      {...rowProps}
      title={formatDetails([item.titleName, formatItemNumber(item, i18n)])}
      leading={
        <TitleArtwork image={item.thumbnail} shape="backdrop" width={THUMBNAIL_WIDTH}>
          {progress !== undefined && (
            <ArtworkProgress label={i18n.formatMessage('watchHistory.progress')} progress={progress} />
          )}
        </TitleArtwork>
      }
      hasChevron={false}
      onPress={title && (() => openTitle(title))}
    />
  );
}
