import { useRouter } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Service } from '@/database/schema/services';
import { type ContainerEntry, countEntries } from '@/features/containers/container-entry';
import { getContainerStatus, STATUS_TONES } from '@/features/containers/container-status';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import { StatusDot } from '@/ui/components/status/status-dot';
import { Text } from '@/ui/components/text';

import { LIVE_VIEW_ICONS } from '../live-views';
import { getStackTone, listContainerTones, type Stack } from './stack';
import { StackMenu } from './stack-menu';

function ContainerLink({ serviceId, entry }: { serviceId: string; entry: ContainerEntry }): ReactNode {
  const { key: containerKey, container, update } = entry;
  const router = useRouter();
  const { formatMessage } = useI18n();
  const status = getContainerStatus(container);
  const statusText = formatMessage(`containers.status.${status}`);

  return (
    <Pressable
      aria-label={joinLabels([container.name, statusText, update && formatMessage('containers.update.title')])}
      onPress={() => router.push({ pathname: '/containers/details', params: { serviceId, containerKey } })}
      style={styles.link}
    >
      <View style={styles.pill}>
        <StatusDot tone={STATUS_TONES[status]} />
        <Text variant="captionStrong" style={styles.name}>
          {joinDetails([container.name, status === 'running' ? undefined : statusText])}
        </Text>
        {update && <Icon icon={ArrowUp} size={14} color="accent" />}
      </View>
    </Pressable>
  );
}

export function StackCard({ service, stack }: { service: Service; stack: Stack }): ReactNode {
  const { formatMessage } = useI18n();
  const { updateCount, ...counts } = countEntries(stack.entries);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={LIVE_VIEW_ICONS.stacks} tone={getStackTone(stack)} size={40} />
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            {stack.name}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {joinDetails([
              formatMessage('containers.runningCount', counts),
              updateCount > 0 ? formatMessage('containers.tile.updateCount', { count: updateCount }) : undefined,
            ])}
          </Text>
        </View>
        <StackMenu service={service} stack={stack} />
      </View>
      <SegmentBar tones={listContainerTones(stack)} />
      <View style={styles.links}>
        {stack.entries.map((entry) => (
          <ContainerLink key={entry.key} serviceId={service.id} entry={entry} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, marginRight: -theme.spacing.sm },
  titles: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.spacing.sm, marginVertical: -theme.spacing.xs },
  link: { maxWidth: '100%', minHeight: theme.sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 9,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.background,
  },
  name: { flexShrink: 1 },
}));
