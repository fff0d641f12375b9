import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useOpenTitle } from '@/features/titles/use-open-title';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';
import { DetailPane } from '@/ui/navigation/detail-pane';

import { DownloadPoster } from '../download-poster';
import { describeContent } from '../entries/describe-entry';
import type { DownloadEntry } from '../entries/download-entry';
import { DownloadDetails } from './download-details';
import { EntryButtons } from './entry-buttons';

/** The details beside the list on a wide screen. */
export function DownloadPane({ entry }: { entry: DownloadEntry }): ReactNode {
  const i18n = useI18n();
  const openTitle = useOpenTitle();
  const { name, details } = describeContent(entry, i18n);

  return (
    <DetailPane>
      <View style={styles.header}>
        <DownloadPoster entry={entry} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([details, entry.service.name])}
          </Text>
        </View>
      </View>
      <DownloadDetails entry={entry} onOpenTitle={openTitle} />
      <EntryButtons entry={entry} />
    </DetailPane>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  titles: { flex: 1 },
}));
