import type { BookDetails } from '@media-control/services/model/book-library';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Artwork } from '@/ui/components/media/artwork';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { Text } from '@/ui/components/text';

const COVER_WIDTH = 176;

export function BookHeading({ book }: { book: BookDetails }): ReactNode {
  const { formatMessage, formatDuration } = useI18n();
  const source = useImageSource(book.cover);
  const details = joinDetails([
    book.year,
    book.durationSec === undefined ? undefined : formatDuration(book.durationSec),
    book.pageCount === undefined ? undefined : formatMessage('books.pageCount', { count: book.pageCount }),
  ]);

  return (
    <View style={styles.heading}>
      <Artwork shape="poster" width={COVER_WIDTH} source={source} placeholderIcon={BookOpen} style={styles.cover} />
      <Text role="heading" variant="title" align="center">
        {book.title}
      </Text>
      {book.author !== undefined && (
        <Text variant="bodyLarge" align="center">
          {book.author}
        </Text>
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {details}
      </Text>
    </View>
  );
}

export function BookHeadingSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={COVER_WIDTH} aspectRatio={ASPECT_RATIOS.poster} radius="poster" />
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock width="35%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { alignItems: 'center', gap: theme.spacing.xs },
  cover: { marginBottom: theme.spacing.md },
  skeleton: { alignItems: 'center', gap: theme.spacing.lg },
}));
