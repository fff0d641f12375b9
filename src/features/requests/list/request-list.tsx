import type { RequestStatus } from '@media-control/services/model/request-manager';
import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useRole } from '@/connections/use-role';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { COLUMN_PADDING, useColumnListProps } from '@/ui/navigation/use-column-list-props';

import { createListItems, type ListItem, type RequestItem } from './list-items';
import { RequestRow } from './request-row';
import { StatusChips } from './status-chips';

interface RequestListProps {
  items: RequestItem[];
  results: ServiceResult<unknown>[];
}

export function RequestList({ items, results }: RequestListProps): ReactNode {
  const { formatMessage } = useI18n();
  const isOwner = useRole() === 'owner';
  const [status, setStatus] = useState<RequestStatus>();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  const listProps = useColumnListProps({ onRefresh: useRefresh().refreshQueries });

  return (
    <RecyclingList
      {...listProps}
      ref={listRef}
      data={createListItems(items, status)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      overrideItemLayout={(layout, { kind }) => {
        layout.span = kind === 'header' ? listProps.numColumns : 1;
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
          <ServiceBanner results={results} />
          {isOwner && results.map(({ service }) => <WriteBlockNote key={service.id} service={service} />)}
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
  header: { gap: theme.spacing.sm, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.sm },
  sectionHeader: { paddingHorizontal: COLUMN_PADDING, paddingTop: 6, paddingBottom: theme.spacing.sm },
  cell: { flexGrow: 1, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.md },
}));
