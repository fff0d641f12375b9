import type { MediaFile } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge, type BadgeProps } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import { listFileFacts } from './file-facts';

const MIN_SUMMARY_WIDTH = 124;

interface ServerRowProps {
  service: Service;
  summary: string;
  badge: BadgeProps;
  files?: MediaFile[];
  path?: string;
  onPress?: () => void;
}

export function ServerRow({ service, summary, badge, files = [], path, onPress }: ServerRowProps): ReactNode {
  const { formatMessage, locale } = useI18n();
  const facts = listFileFacts(files, path, locale);

  return (
    <View>
      <ListRow
        leading={<ServiceLogo type={service.type} />}
        title={service.name}
        subtitle={summary}
        minTitleWidth={MIN_SUMMARY_WIDTH}
        trailing={<Badge {...badge} />}
        onPress={onPress}
      />
      {facts.length > 0 && (
        <View accessible style={styles.facts}>
          {facts.map(({ name, value }) => (
            <View key={name} style={styles.fact}>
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
