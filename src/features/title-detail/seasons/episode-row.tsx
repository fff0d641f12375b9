import type { ImageReference } from '@media-control/services/model/image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { joinLabels } from '@/ui/components/join-labels';
import { Badge, type BadgeProps } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';

import { describeStatus } from '../describe-status';
import { getDownloadStatus } from '../timeline/title-progress';
import { EpisodeThumbnail } from './episode-thumbnail';
import { type Episode, getAbsenceReason } from './merge-seasons';

interface EpisodeRowProps {
  episode: Episode;
  seriesBackdrop: ImageReference | undefined;
  nowMs: number;
  controls: ReactNode;
}

function createEpisodeBadge(episode: Episode, nowMs: number, { formatMessage }: I18n): BadgeProps | undefined {
  if (episode.download) {
    return describeStatus(getDownloadStatus(episode.download), formatMessage);
  }
  switch (getAbsenceReason(episode, nowMs)) {
    case 'missing':
      return describeStatus('missing', formatMessage);
    case 'unaired':
      return { label: formatMessage('title.episode.unaired') };
    case undefined:
      return undefined;
  }
}

export function EpisodeRow({ episode, seriesBackdrop, nowMs, controls }: EpisodeRowProps): ReactNode {
  const { episodeNumber, overview, managedEpisode, playableItem } = episode;
  const i18n = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);

  const name = episodeNumber === undefined ? episode.name : `${episodeNumber}. ${episode.name}`;
  const badge = createEpisodeBadge(episode, nowMs, i18n);
  const duration = playableItem?.durationSec === undefined ? undefined : i18n.formatDuration(playableItem.durationSec);
  const details = joinDetails([
    managedEpisode?.airsAtMs === undefined ? duration : i18n.formatDate(managedEpisode.airsAtMs),
    managedEpisode?.file?.quality,
    managedEpisode?.isMonitored === false ? i18n.formatMessage('title.unmonitored') : undefined,
  ]);
  const watchedLabel = playableItem?.isPlayed ? i18n.formatMessage('title.watched') : undefined;
  const summaryProps = { 'aria-label': joinLabels([name, details, badge?.label, watchedLabel]), style: styles.summary };

  const summary = (
    <>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="footnote" color="textSecondary">
        {details}
      </Text>
      {badge && <Badge {...badge} />}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <EpisodeThumbnail item={playableItem} name={name} seriesBackdrop={seriesBackdrop} />
        {overview === undefined ? (
          <View accessible {...summaryProps}>
            {summary}
          </View>
        ) : (
          <Pressable {...summaryProps} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
            {summary}
          </Pressable>
        )}
        {controls}
      </View>
      {isExpanded && (
        <Text variant="caption" color="textSecondary" style={styles.overview}>
          {overview}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.spacing.sm, paddingVertical: 10, paddingLeft: theme.spacing.lg, paddingRight: theme.spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 3,
    paddingLeft: theme.spacing.md,
  },
  overview: { paddingRight: theme.spacing.md },
}));
