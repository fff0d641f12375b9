import type { ReactNode } from 'react';

import { useOpenFromTab } from '@/features/shell/tabs';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ShelfSkeleton } from '@/ui/components/media/card-skeletons';
import { Shelf } from '@/ui/components/media/shelf';

import { HOME_ROWS } from './row-definitions';
import type { HomeRowId } from './row-ids';
import type { RowContent } from './use-home-rows';

/** One row of Home. It draws nothing when it has no card and is not loading. */
export function RowShelf({ rowId, content }: { rowId: HomeRowId; content: RowContent }): ReactNode {
  const openFromTab = useOpenFromTab();
  const { formatMessage } = useI18n();
  const { titleId, shape, href, isLive } = HOME_ROWS[rowId];
  const { cards, results } = content;

  const isLoading = !isLive && results.some((result) => result.isLoading);
  if (cards.length === 0 && !isLoading) {
    return null;
  }
  return (
    <Section size="large" title={formatMessage(titleId)} onPress={() => openFromTab(href ?? `/row/${rowId}`)}>
      {cards.length === 0 ? (
        <ShelfSkeleton shape={shape} />
      ) : (
        <Shelf shape={shape} items={cards} getKey={({ key }) => key} renderCard={({ element }) => element} />
      )}
    </Section>
  );
}
