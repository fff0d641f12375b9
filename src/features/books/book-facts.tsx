import type { BookDetails } from '@media-control/services/model/book-library';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';

const MAX_GENRE_COUNT = 3;

export function BookFacts({ book }: { book: BookDetails }): ReactNode {
  const { formatMessage } = useI18n();
  const facts = [
    { name: 'series', value: book.seriesName },
    { name: 'narrator', value: book.narrator },
    { name: 'publisher', value: book.publisher },
    { name: 'genres', value: book.genres.slice(0, MAX_GENRE_COUNT).join(', ') },
  ] as const;
  const knownFacts = facts.filter(({ value = '' }) => value !== '');

  return (
    knownFacts.length > 0 && (
      <ListGroup>
        {knownFacts.map(({ name, value }) => (
          <ListRow key={name} title={formatMessage(`books.fact.${name}`)} value={value} />
        ))}
      </ListGroup>
    )
  );
}
