import { useLocalSearchParams, useRouter } from 'expo-router';
import Popcorn from 'lucide-react-native/icons/popcorn';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { selectBannerContent } from '@/features/service-state/banner-content';
import { type FeedState, selectFeedState } from '@/features/service-state/feed-state';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import type { CardShape } from '@/ui/components/media/card-layout';
import { PosterGridSkeleton } from '@/ui/components/media/card-skeletons';
import { PosterGrid } from '@/ui/components/media/poster-grid';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { NoFeedServiceMessage } from './no-feed-service-message';
import { HOME_ROWS } from './rows/row-definitions';
import { type HomeRowId, parseHomeRowId } from './rows/row-ids';
import { useHomeRows } from './rows/use-home-rows';

/** The "see all" screen of one row of Home. */
export function RowScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const rowId = parseHomeRowId(useLocalSearchParams().rowId);

  if (!rowId) {
    return <NotFoundScreen />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage(HOME_ROWS[rowId].titleId)} />
      <RowGrid rowId={rowId} />
    </>
  );
}

function RowGrid({ rowId }: { rowId: HomeRowId }): ReactNode {
  const { shape } = HOME_ROWS[rowId];
  const { results, cards } = useHomeRows([rowId], 'grid')[rowId];
  const { refreshQueries } = useRefresh();
  const scrollOptions = { width: 'full', onRefresh: refreshQueries } as const;
  const scrollProps = useScreenScrollProps(scrollOptions);
  const state = selectFeedState(results, cards.length);

  if (state.kind !== 'loaded') {
    return (
      <ScrollScreen {...scrollOptions}>
        {state.kind !== 'failed' && <ServiceBanner results={results} />}
        <GridPlaceholder state={state} shape={shape} />
      </ScrollScreen>
    );
  }
  return (
    <PosterGrid
      {...scrollProps}
      shape={shape}
      items={cards}
      getKey={({ key }) => key}
      renderCard={({ element }) => element}
      ListHeaderComponent={
        selectBannerContent(results) && (
          <View style={styles.banner}>
            <ServiceBanner results={results} />
          </View>
        )
      }
    />
  );
}

function GridPlaceholder({ state, shape }: { state: FeedState; shape: CardShape }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  switch (state.kind) {
    case 'noService':
      return <NoFeedServiceMessage />;
    case 'failed':
      return <ServiceErrorMessage service={state.service} error={state.error} />;
    case 'loading':
      return <PosterGridSkeleton shape={shape} />;
    default:
      return (
        <StateMessage
          icon={Popcorn}
          title={formatMessage('home.emptyRow.title')}
          message={formatMessage('home.emptyRow.message')}
          action={{ label: formatMessage('home.emptyRow.action'), onPress: () => router.navigate('/library') }}
        />
      );
  }
}

const styles = StyleSheet.create((theme) => ({
  banner: { paddingBottom: theme.spacing.md },
}));
