import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

import { PAID_FEATURES } from './paid-features';

const MIN_DETAILED_WINDOW_HEIGHT = 760;

/** Shrinks so that the plans stay in view: a short window or a banner hides the details, and both hide the list. */
export function BenefitList({ hasBanner }: { hasBanner: boolean }): ReactNode {
  const { formatMessage } = useI18n();
  const isShortWindow = useWindowDimensions().height < MIN_DETAILED_WINDOW_HEIGHT;

  if (isShortWindow && hasBanner) {
    return null;
  }
  if (isShortWindow || hasBanner) {
    return (
      <View style={styles.compactList}>
        {PAID_FEATURES.map(({ id, icon }) => (
          <View key={id} style={styles.benefit}>
            <Icon icon={icon} size={18} color="accent" />
            <Text variant="bodyMedium" style={styles.text}>
              {formatMessage(`paywall.${id}.title`)}
            </Text>
          </View>
        ))}
      </View>
    );
  }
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
  compactList: { gap: 6, paddingVertical: theme.spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  text: { flex: 1 },
}));
