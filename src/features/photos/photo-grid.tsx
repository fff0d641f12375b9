import type { Photo } from '@media-control/services/model/photo-library';
import { useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useCursorPages } from '@/connections/queries/use-cursor-pages';
import { useRefresh } from '@/connections/queries/use-refresh';
import type { Service } from '@/database/schema/services';
import { PageFooter } from '@/features/service-state/page-footer';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenWidth } from '@/ui/navigation/navigation-metrics';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { GridHeader } from './grid-header';
import { PhotoGridSkeleton, PhotoRow } from './photo-row';
import { photosQuery } from './queries';
import { createTimelineRows, type TimelineRow } from './timeline-rows';

const MAX_TILE_WIDTH = 150;

interface PhotoGridProps {
  service: Service;
  /** Absent for the timeline. */
  albumId?: string;
  header?: ReactNode;
}

export function PhotoGrid({ service, albumId, header }: PhotoGridProps): ReactNode {
  const { formatMessage, formatCalendarDate } = useI18n();
  const router = useRouter();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: useRefresh().refreshQueries });
  const columnCount = Math.ceil(useScreenWidth() / MAX_TILE_WIDTH);
  const pages = useCursorPages(photosQuery, { service, parameters: { albumId } });

  function openPhoto({ id: photoId }: Photo): void {
    router.push({ pathname: '/photos/viewer', params: { serviceId: service.id, albumId, photoId } });
  }

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }): ReactElement {
    return row.kind === 'month' ? (
      <View style={[styles.month, index > 0 && styles.laterMonth]}>
        <SectionHeader size="large" title={formatCalendarDate(row.firstDay, 'monthYear')} />
      </View>
    ) : (
      <PhotoRow photos={row.photos} columnCount={columnCount} onOpen={openPhoto} />
    );
  }

  return (
    <RecyclingList
      {...scrollProps}
      data={createTimelineRows(pages.items, columnCount)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={<GridHeader result={pages.firstPage}>{header}</GridHeader>}
      ListFooterComponent={
        <PageFooter
          pages={pages}
          skeleton={<PhotoGridSkeleton columnCount={columnCount} />}
          empty={
            <StateMessage
              layout="card"
              icon={Images}
              title={formatMessage('photos.empty.title')}
              message={formatMessage('photos.empty.message', { service: service.name })}
            />
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  month: { paddingBottom: theme.spacing.sm },
  laterMonth: { paddingTop: theme.spacing.lg },
}));
