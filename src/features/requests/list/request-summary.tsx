import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServices } from '@/connections/use-services';
import { TitleArtwork } from '@/features/titles/title-artwork';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';
import { useNowMs } from '@/ui/use-now-ms';

import { describeRequestStatus } from '../request-status';
import type { RequestTitle } from '../use-request-title';
import { formatNumberRanges } from './format-number-ranges';
import type { RequestItem } from './list-items';

const POSTER_WIDTH = 52;

type RequestSummaryProps = Pick<RequestItem, 'service' | 'request'> & RequestTitle;

/** What was requested, by whom and when. */
export function RequestSummary({ service, request, title, isLoading }: RequestSummaryProps): ReactNode {
  const { formatMessage, formatAge } = useI18n();
  const nowMs = useNowMs();
  const hasSeveralManagers = useServices('requestManager').length > 1;
  const { mediaType, seasons, is4k, requestedBy, createdAtMs, status } = request;

  const details = compact([
    title.year,
    seasons.length === 0
      ? formatMessage(`mediaType.${mediaType}`)
      : formatMessage('requests.seasons', { count: seasons.length, numbers: formatNumberRanges(seasons) }),
    is4k && formatMessage('requests.4k'),
    hasSeveralManagers && service.name,
  ]);

  return (
    <View style={styles.summary}>
      <TitleArtwork shape="poster" image={title.poster} width={POSTER_WIDTH} />
      <View style={styles.body}>
        <View style={styles.titles}>
          {isLoading ? (
            <Skeleton style={styles.nameSkeleton}>
              <SkeletonBlock width="60%" height={13} />
            </Skeleton>
          ) : (
            <Text variant="headline" numberOfLines={2}>
              {title.name}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {joinDetails(details)}
          </Text>
        </View>
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" style={styles.requester}>
            {joinDetails([requestedBy, formatAge(createdAtMs, nowMs)])}
          </Text>
          <Badge {...describeRequestStatus(status, formatMessage)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: theme.spacing.md },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.xxs,
  },
  // The row's menu button covers this corner.
  titles: { gap: 1, marginRight: theme.spacing.xxl },
  nameSkeleton: { paddingVertical: theme.spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
  },
  requester: { flexShrink: 1 },
}));
