import type { DiscoverFeed } from '@media-control/services/model/request-manager';
import { z } from '@media-control/tree-shaken/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { feedPageQuery } from '../queries';
import { TitleGrid } from '../title-grid';
import { useTitlePages } from '../use-title-pages';
import { EmptyFeedMessage } from './feed-messages';

const feedSchema: z.ZodType<DiscoverFeed> = z.enum(['trending', 'popularMovies', 'popularSeries', 'upcomingMovies']);

/** The "see all" screen of one feed. */
export function FeedScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const feed = feedSchema.safeParse(useLocalSearchParams().feed).data;
  const list = useTitlePages(feedPageQuery, feed && { feed });
  const hasRequestManager = list.results.length > 0;

  if (!feed) {
    return <NotFoundScreen />;
  }
  if (!hasRequestManager) {
    return <Redirect href="/discover" />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage(`discover.feed.${feed}`)} />
      <TitleGrid list={list} empty={<EmptyFeedMessage />} />
    </>
  );
}
