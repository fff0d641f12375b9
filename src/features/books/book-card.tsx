import type { Book } from '@media-control/services/model/book-library';
import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { ArtworkCard } from '@/ui/components/media/artwork-card';
import { ArtworkProgress } from '@/ui/components/media/artwork-progress';

interface BookCardProps {
  serviceId: string;
  libraryId: string;
  book: Book;
}

export function BookCard({ serviceId, libraryId, book }: BookCardProps): ReactNode {
  const { formatMessage } = useI18n();
  const router = useRouter();
  const source = useImageSource(book.cover);

  return (
    <ArtworkCard
      shape="poster"
      source={source}
      placeholderIcon={BookOpen}
      title={book.title}
      subtitle={book.author ?? book.seriesName}
      badge={book.isFinished ? { icon: Check, tone: 'success', label: formatMessage('books.finished') } : undefined}
      onPress={() => router.push({ pathname: '/books/details', params: { serviceId, libraryId, bookId: book.id } })}
    >
      {book.progress > 0 && !book.isFinished && <ArtworkProgress label={book.title} progress={book.progress} />}
    </ArtworkCard>
  );
}
