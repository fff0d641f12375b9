import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { DownloadListCell } from './download-list-cell';
import type { DownloadListItem } from './list-items';

interface DownloadListProps {
  header: ReactElement;
  items: DownloadListItem[];
  selectedKey?: string;
}

export function DownloadList({ header, items, selectedKey }: DownloadListProps): ReactNode {
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const listRef = useRef<FlashListRef<DownloadListItem>>(null);
  useScrollToTop(listRef);

  return (
    <RecyclingList
      {...scrollProps}
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={header}
      renderItem={({ item }) => <DownloadListCell item={item} isSelected={item.key === selectedKey} />}
    />
  );
}
