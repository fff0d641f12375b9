import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { useHasColumns } from '@/ui/components/layout/use-has-columns';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

const BENEFITS = [
  { id: 'watch', icon: Popcorn, tone: 'accent' },
  { id: 'keys', icon: KeyRound, tone: 'success' },
  { id: 'pin', icon: Lock, tone: 'warning' },
] as const;

/** A list on a narrow screen, and a row of cards on a wide one. */
export function FamilyBenefits(): ReactNode {
  const { formatMessage } = useI18n();
  const hasColumns = useHasColumns();

  if (!hasColumns) {
    return (
      <ListGroup>
        {BENEFITS.map(({ id, icon, tone }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} tone={tone} />}
            title={formatMessage(`family.benefit.${id}.title`)}
            subtitle={formatMessage(`family.benefit.${id}.detail`)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <Grid columnCount={BENEFITS.length}>
      {BENEFITS.map(({ id, icon, tone }) => (
        <Card key={id} accessible style={styles.card}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View>
            <Text variant="headline">{formatMessage(`family.benefit.${id}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMessage(`family.benefit.${id}.detail`)}
            </Text>
          </View>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, gap: theme.spacing.md },
}));
