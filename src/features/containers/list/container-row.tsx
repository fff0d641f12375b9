import { isEqual } from 'es-toolkit/predicate/isEqual';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Badge } from '@/ui/components/status/badge';
import { StatusDot } from '@/ui/components/status/status-dot';
import { Text } from '@/ui/components/text';
import { useDetailFormatter } from '@/ui/use-detail-formatter';

import type { ContainerEntry } from '../container-entry';
import { describeStatus, getContainerStatus, STATUS_TONES } from '../container-status';
import { RowUsage } from '../usage/row-usage';
import { useOpenContainer } from './use-open-container';

interface ContainerRowProps {
  serviceId: string;
  entry: ContainerEntry;
  /** Whether the pane beside the list shows this container. */
  isSelected: boolean;
}

/** Any change of the inventory creates new entries, so they are compared by value. */
export const ContainerRow = memo(function ContainerRow({ serviceId, entry, isSelected }: ContainerRowProps): ReactNode {
  const { key, container, update } = entry;
  const i18n = useI18n();
  const formatDetails = useDetailFormatter();
  const openContainer = useOpenContainer(serviceId, key);

  return (
    <Pressable
      aria-selected={isSelected}
      feedback="highlight"
      onPress={openContainer}
      style={[styles.row, isSelected && styles.selected]}
    >
      <StatusDot tone={STATUS_TONES[getContainerStatus(container)]} />
      <View style={styles.body}>
        <View style={styles.nameLine}>
          <Text variant="headline" numberOfLines={2} style={styles.name}>
            {container.name}
          </Text>
          {update && (
            <Badge
              icon={ArrowUp}
              tone="accent"
              isOnTint={isSelected}
              label={i18n.formatMessage('containers.updateBadge')}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {describeStatus(container, i18n, formatDetails)}
        </Text>
      </View>
      <RowUsage container={container} />
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}, isEqual);

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  selected: { backgroundColor: theme.tints.accent },
  body: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.sm },
  name: { flexShrink: 1 },
}));
