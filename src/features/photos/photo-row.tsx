import type { Photo } from '@media-control/services/model/photo-library';
import { range } from 'es-toolkit/math/range';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { joinLabels } from '@/ui/components/join-labels';
import { Artwork } from '@/ui/components/media/artwork';
import { CornerBadge } from '@/ui/components/media/corner-badge';

const SKELETON_ROW_COUNT = 4;

interface PhotoRowProps {
  /** An element is `undefined` while its page is not in memory. */
  photos: (Photo | undefined)[];
  columnCount: number;
  onOpen: (columnIndex: number) => void;
}

export function PhotoRow({ photos, columnCount, onOpen }: PhotoRowProps): ReactNode {
  function renderCell(columnIndex: number): ReactNode {
    const photo = photos[columnIndex];
    return photo ? (
      <PhotoTile photo={photo} onOpen={() => onOpen(columnIndex)} />
    ) : (
      columnIndex < photos.length && <View style={styles.tile} />
    );
  }

  return <CellRow columnCount={columnCount} renderCell={renderCell} />;
}

export function PhotoGridSkeleton({ columnCount }: { columnCount: number }): ReactNode {
  return (
    <Skeleton>
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <CellRow
          key={rowIndex}
          columnCount={columnCount}
          renderCell={() => <SkeletonBlock width="100%" aspectRatio={1} radius="thumbnail" />}
        />
      ))}
    </Skeleton>
  );
}

interface CellRowProps {
  columnCount: number;
  renderCell: (columnIndex: number) => ReactNode;
}

/** The cells are keyed by column, so that a recycled row reuses their views. */
function CellRow({ columnCount, renderCell }: CellRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

function PhotoTile({ photo, onOpen }: { photo: Photo; onOpen: () => void }): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const source = useImageSource(photo.thumbnail);
  const kindLabel = formatMessage(photo.isVideo ? 'photos.videoStill' : 'photos.photo');

  return (
    <Pressable
      aria-label={joinLabels([kindLabel, formatCalendarDate(photo.takenOn), photo.city])}
      style={styles.tile}
      onPress={() => onOpen()}
    >
      <Artwork shape="fill" source={source} placeholderIcon={ImageIcon} style={styles.artwork}>
        {photo.isVideo && <CornerBadge badge={{ icon: Video, tone: 'neutral' }} />}
      </Artwork>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
  cell: { flex: 1 },
  tile: { aspectRatio: 1, borderRadius: theme.radii.thumbnail, backgroundColor: theme.colors.surfaceRaised },
  artwork: { borderRadius: theme.radii.thumbnail },
}));
