import type { Release } from '@media-control/services/model/library-manager';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { MenuChip } from '@/ui/components/controls/menu-chip';
import { createChoiceMenuItems } from '@/ui/components/controls/options';
import { Text } from '@/ui/components/text';
import { COLUMN_PADDING } from '@/ui/navigation/use-column-list-props';

import { RELEASE_ORDERS, type ReleaseOrder } from './sort-releases';

interface ReleaseListHeaderProps {
  service: Service;
  releases: Release[];
  order: ReleaseOrder;
  onOrderChange: (order: ReleaseOrder) => void;
}

export function ReleaseListHeader({ service, releases, order, onOrderChange }: ReleaseListHeaderProps): ReactNode {
  const { formatMessage } = useI18n();
  const rejectedCount = releases.filter(({ rejections }) => rejections.length > 0).length;
  const options = RELEASE_ORDERS.map((value) => ({ value, label: formatMessage(`releases.sort.${value}`) }));

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary" style={styles.counts}>
          {joinDetails([
            formatMessage('releases.count', { count: releases.length }),
            rejectedCount > 0 ? formatMessage('releases.rejectedCount', { count: rejectedCount }) : undefined,
          ])}
        </Text>
        <MenuChip
          label={formatMessage('releases.sort')}
          selectedLabel={order === 'rank' ? undefined : formatMessage(`releases.sort.${order}`)}
          items={createChoiceMenuItems({ options, value: order, onChange: onOrderChange })}
        />
      </View>
      <WriteBlockNote service={service} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.sm, paddingHorizontal: COLUMN_PADDING, paddingBottom: theme.spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  counts: { flex: 1, paddingLeft: theme.spacing.xs },
}));
