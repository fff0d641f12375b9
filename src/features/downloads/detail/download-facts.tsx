import type { DownloadItem } from '@media-control/services/model/download-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { useServiceAction } from '@/features/service-state/use-service-action';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Text } from '@/ui/components/text';
import { useNowMs } from '@/ui/use-now-ms';

import { CategoryPicker } from '../category-picker';
import { type DownloadEntry, hasDownloadFeature } from '../entries/download-entry';

export function DownloadFacts({ entry }: { entry: DownloadEntry }): ReactNode {
  const { formatMessage, formatAge } = useI18n();
  const nowMs = useNowMs();
  const { service, download, releaseName, addedAtMs } = entry;

  return (
    <ListGroup>
      <LongValueRow label={formatMessage('downloads.detail.release')} value={releaseName} />
      {download?.path !== undefined && (
        <LongValueRow label={formatMessage('downloads.detail.path')} value={download.path} />
      )}
      {download && hasDownloadFeature(service, 'categories') && <CategoryRow service={service} download={download} />}
      {addedAtMs !== undefined && (
        <ListRow title={formatMessage('downloads.detail.added')} value={formatAge(addedAtMs, nowMs)} />
      )}
    </ListGroup>
  );
}

function CategoryRow({ service, download }: { service: Service; download: DownloadItem }): ReactNode {
  const categoryChange = useServiceAction({
    service,
    capability: 'downloadClient',
    write: async (client, { category }: { category?: string }) =>
      client.setCategory?.({ downloadId: download.id, category }),
  });

  return (
    <CategoryPicker
      service={service}
      value={categoryChange.isPending ? categoryChange.variables.category : download.category}
      isDisabled={download.isArchived}
      onChange={(category) => categoryChange.mutate({ category })}
    />
  );
}

function LongValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.longValue}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  longValue: { gap: theme.spacing.xxs, paddingHorizontal: theme.spacing.lg, paddingVertical: 10 },
}));
