import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { describeAvailability } from '@/features/requests/availability';
import { TitlePartMenu } from '@/features/title-management/title-part-menu';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import type { ManagerRecord } from '../records/title-records';
import { hasEpisodeFile, type Season } from './merge-seasons';

interface SeasonHeaderProps {
  season: Season;
  managerRecord: ManagerRecord | undefined;
}

export function SeasonHeader({ season, managerRecord }: SeasonHeaderProps): ReactNode {
  const { seasonNumber, episodes, managedSeason, catalogSeason } = season;
  const { formatMessage, formatBytes } = useI18n();

  const name = formatMessage('title.season', { seasonNumber });
  const count = Math.max(episodes.length, (managedSeason ?? catalogSeason)?.episodeCount ?? 0);
  const fileCount = Math.max(episodes.filter(hasEpisodeFile).length, managedSeason?.fileCount ?? 0);
  const isOnlyInCatalog = catalogSeason !== undefined && !managedSeason && fileCount === 0;
  const badge = isOnlyInCatalog && describeAvailability(catalogSeason.availability, formatMessage);

  return (
    <View style={styles.header}>
      <View accessible style={styles.summary}>
        <View style={styles.text}>
          <Text variant="headline">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              fileCount > 0 && fileCount < count
                ? formatMessage('title.episodeFileCount', { fileCount, count })
                : formatMessage('title.episodeCount', { count }),
              managedSeason?.sizeBytes ? formatBytes(managedSeason.sizeBytes) : undefined,
              managedSeason && formatMessage(managedSeason.isMonitored ? 'title.monitored' : 'title.unmonitored'),
            ])}
          </Text>
        </View>
        {badge && <Badge {...badge} />}
      </View>
      {managerRecord && managedSeason && (
        <TitlePartMenu
          label={formatMessage('common.actionsFor', { name })}
          service={managerRecord.service}
          part={{ kind: 'season', itemId: managerRecord.title.itemId, seasonNumber }}
          partName={joinDetails([managerRecord.title.name, name])}
          isMonitored={managedSeason.isMonitored}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
    paddingRight: theme.spacing.md,
  },
  text: { flexShrink: 1 },
}));
