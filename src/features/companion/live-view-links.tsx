import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { type ContainerEntry, countEntries } from '@/features/containers/container-entry';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

import { LIVE_VIEW_ICONS, LIVE_VIEWS, type LiveView } from './live-views';
import { volumesQuery } from './queries';
import { listStacks } from './stacks/stack';

function LiveViewLink({ serviceId, view, count }: { serviceId: string; view: LiveView; count?: number }): ReactNode {
  const router = useRouter();
  const { formatMessage, formatNumber } = useI18n();
  const title = formatMessage(`companion.${view}.title`);
  const countText = count === undefined ? undefined : formatNumber(count);

  return (
    <Pressable
      aria-label={joinLabels([countText, title])}
      onPress={() => router.push({ pathname: `/companion/${view}`, params: { serviceId } })}
      style={styles.link}
    >
      <View style={styles.figure}>
        <Icon icon={LIVE_VIEW_ICONS[view]} size={18} color="accent" />
        <Text variant="heading" isTabular>
          {countText}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {title}
      </Text>
    </Pressable>
  );
}

/** Leads from a companion's container list to its other live views. */
export function LiveViewLinks({ service, entries }: { service: Service; entries: ContainerEntry[] }): ReactNode {
  const counts = {
    stacks: listStacks(entries).length,
    volumes: useServiceQuery(volumesQuery, { service, parameters: {} }).data?.length,
    updates: countEntries(entries).updateCount,
  };

  return (
    <View style={styles.links}>
      {LIVE_VIEWS.map((view) => (
        <LiveViewLink key={view} serviceId={service.id} view={view} count={counts[view]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  link: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.surface,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm, minWidth: 60 },
}));
