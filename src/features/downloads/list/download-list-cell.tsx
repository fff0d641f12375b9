import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import type { I18n } from '@/i18n/create-i18n';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';

import { DownloadRow } from './download-row';
import { EmptySection } from './empty-section';
import type { DownloadListItem } from './list-items';

function describeSection(
  { isLoading, speedBps, entryCount }: Extract<DownloadListItem, { kind: 'header' }>,
  { formatMessage, formatSpeed }: I18n,
): string | undefined {
  if (isLoading) {
    return formatMessage('common.loading');
  }
  if (speedBps > 0) {
    return formatSpeed(speedBps);
  }
  return entryCount > 0 ? formatMessage('downloads.count', { count: entryCount }) : undefined;
}

export function DownloadListCell({ item, isSelected }: { item: DownloadListItem; isSelected: boolean }): ReactNode {
  const i18n = useI18n();

  switch (item.kind) {
    case 'header':
      return (
        <View style={styles.header}>
          <SectionHeader title={item.service.name} detail={describeSection(item, i18n)} />
        </View>
      );
    case 'entry':
      return (
        <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
          <DownloadRow entry={item.entry} isSelected={isSelected} />
        </ListGroupCell>
      );
    case 'historyLimit':
      return (
        <View style={styles.note}>
          <Footnote>{i18n.formatMessage('downloads.historyLimit', { count: item.limit })}</Footnote>
        </View>
      );
    case 'loading':
      return <ListSkeleton rowCount={2} hasProgressBar />;
    case 'error':
      return <ServiceErrorMessage layout="notice" service={item.service} error={item.error} />;
    case 'empty':
      return <EmptySection filter={item.filter} lastFinishedEntry={item.lastFinishedEntry} />;
  }
}

const styles = StyleSheet.create((theme) => ({
  note: { paddingTop: theme.spacing.sm },
  header: { paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.sm },
}));
