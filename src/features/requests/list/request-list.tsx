import type { RequestStatus } from '@media-control/services/model/request-manager';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { CARD_GAP } from '@/ui/components/media/card-layout';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { useScreenInset } from '@/ui/theme/use-screen-inset';

import { createListItems, type ListItem, type RequestItem } from './list-items';
import { RequestRow } from './request-row';
import { StatusChips } from './status-chips';

const MIN_COLUMN_WIDTH = 340;
// FlashList has no column gap, so each cell has half of it on both sides, taken out of the screen inset.
const CELL_PADDING = CARD_GAP / 2;

interface RequestListProps {
  items: RequestItem[];
  results: ServiceResult<unknown>[];
}

export function RequestList({ items, results }: RequestListProps): ReactNode {
  const { formatMessage } = useI18n();
  const [status, setStatus] = useState<RequestStatus>();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const paddingHorizontal = useScreenInset() - CELL_PADDING;
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);

  return (
    <RecyclingList
      {...scrollProps}
      ref={listRef}
      contentContainerStyle={[scrollProps.contentContainerStyle, { paddingHorizontal }]}
      data={createListItems(items, status)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      numColumns={columnCount}
      overrideItemLayout={(layout, { kind }) => {
        layout.span = kind === 'header' ? columnCount : 1;
      }}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <View style={styles.sectionHeader}>
            <SectionHeader title={formatMessage(`requests.section.${item.key}`)} />
          </View>
        ) : (
          <View style={styles.cell}>
            <RequestRow service={item.service} request={item.request} />
          </View>
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <StatusChips items={items} selectedStatus={status} onChange={setStatus} />
          <ServiceBanner
            results={results}
            fallback={results.map(({ service }) => (
              <WriteBlockNote key={service.id} service={service} />
            ))}
          />
        </View>
      }
      ListEmptyComponent={
        status && (
          <StateMessage
            icon={CheckCheck}
            tone="success"
            title={formatMessage('requests.noMatch.title', { status })}
            message={formatMessage('requests.noMatch.message', { status })}
            action={{ label: formatMessage('requests.showAll'), onPress: () => setStatus(undefined) }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingHorizontal: CELL_PADDING, paddingBottom: theme.spacing.sm },
  sectionHeader: { paddingHorizontal: CELL_PADDING, paddingTop: 6, paddingBottom: theme.spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: CARD_GAP },
}));
