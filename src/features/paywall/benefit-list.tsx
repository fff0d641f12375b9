import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

import { PAID_FEATURES } from './paid-features';

export function BenefitList(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.list}>
      {PAID_FEATURES.map(({ id, icon }) => (
        <View key={id} accessible style={styles.benefit}>
          <IconTile icon={icon} tone="accent" size={38} />
          <View style={styles.text}>
            <Text variant="headline">{formatMessage(`paywall.${id}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMessage(`paywall.${id}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing.md, paddingVertical: theme.spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));
