import type { MediaFile } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { ServiceLogo } from '@/features/services/service-logo';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge, type BadgeProps } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

interface ServerRowProps {
  service: Service;
  summary: string;
  badge: BadgeProps;
  files?: MediaFile[];
  path?: string;
  onPress?: () => void;
}

function listFileFacts(file: MediaFile) {
  return [
    { name: 'video', value: joinDetails([file.quality, file.videoCodec]) },
    { name: 'audio', value: joinDetails([file.audioCodec, file.audioLanguages.join(', ')]) },
    { name: 'subtitles', value: file.subtitleLanguages.join(', ') },
  ] as const;
}

export function ServerRow({ service, summary, badge, files = [], path = '', onPress }: ServerRowProps): ReactNode {
  const { formatMessage } = useI18n();
  const facts = [...files.flatMap(listFileFacts), { name: 'path', value: path } as const].filter(({ value }) => value);

  return (
    <View>
      <ListRow
        leading={<ServiceLogo type={service.type} />}
        title={service.name}
        subtitle={summary}
        trailing={<Badge {...badge} />}
        onPress={onPress}
      />
      {facts.length > 0 && (
        <View accessible style={styles.facts}>
          {facts.map(({ name, value }, index) => (
            <View key={index} style={styles.fact}>
              <Text variant="caption" color="textSecondary" style={styles.factName}>
                {formatMessage(`title.servers.${name}`)}
              </Text>
              <Text variant="caption" selectable style={styles.factValue}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  facts: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.lg, paddingBottom: 14 },
  fact: { flexDirection: 'row', gap: theme.spacing.sm },
  factName: { width: 76 * runtime.fontScale },
  factValue: { flex: 1 },
}));
