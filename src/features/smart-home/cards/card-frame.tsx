import type { Entity, EntityCommand, EntityState } from '@media-control/services/model/smart-home';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

import { describeEntity, getEntityTone } from './describe-entity';
import { getEntityIcon } from './entity-icon';

export interface CardProps<State extends EntityState> {
  entity: Entity<State>;
  isFullWidth: boolean;
  isDisabled: boolean;
  onCommand: (command: EntityCommand) => void;
}

interface CardFrameProps extends Pick<CardProps<EntityState>, 'entity' | 'isFullWidth'> {
  /** At the trailing edge of the first line. */
  control?: ReactNode;
  /** Below the name, as wide as the card. */
  children?: ReactNode;
}

export function CardFrame({ entity, isFullWidth, control, children }: CardFrameProps): ReactNode {
  const i18n = useI18n();
  const hasInlineTitles = isFullWidth || Boolean(children);
  const titles = (
    <View accessible style={hasInlineTitles && styles.inlineTitles}>
      <Text variant="headline" color={entity.isAvailable ? 'text' : 'textSecondary'} numberOfLines={3}>
        {entity.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2} isTabular>
        {describeEntity(entity, i18n)}
      </Text>
    </View>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={getEntityIcon(entity)} tone={getEntityTone(entity)} />
        {hasInlineTitles && titles}
        <View style={styles.control}>{control}</View>
      </View>
      {!hasInlineTitles && titles}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: theme.spacing.md, padding: 14 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.md,
    minHeight: theme.sizes.touchTarget,
  },
  inlineTitles: { flex: 1 },
  control: { flexDirection: 'row', gap: theme.spacing.sm },
}));
