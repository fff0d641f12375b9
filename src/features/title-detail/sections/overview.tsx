import type { Credit, Title } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

const MAX_DIRECTOR_COUNT = 3;

export function Overview({ title, credits }: { title: Title; credits: Credit[] }): ReactNode {
  const { formatMessage } = useI18n();
  const directorNames = credits.filter(({ role }) => role === 'director').map(({ name }) => name);

  if (title.overview === undefined) {
    return null;
  }
  return (
    <View style={styles.overview}>
      {title.tagline !== undefined && <Text variant="headline">{title.tagline}</Text>}
      <Text variant="paragraph">{title.overview}</Text>
      {directorNames.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {formatMessage('title.directedBy', { names: directorNames.slice(0, MAX_DIRECTOR_COUNT).join(', ') })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overview: { gap: 6, maxWidth: theme.sizes.readableWidth, paddingTop: theme.spacing.xs },
}));
