import type { ViewToken } from '@shopify/flash-list';
import { range } from 'es-toolkit/math/range';
import { useRouter } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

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
import { createTimelineRows, type TimelineRow } from './timeline/timeline-rows';
import { useTimeline } from './timeline/use-timeline';

const MAX_TILE_WIDTH = 150;
/** The visible index is rounded down to a multiple of this, so that scrolling seldom renders the grid again. */
const VISIBLE_INDEX_STEP = 50;
// By default a row counts as visible only after 250 ms, which no row reaches during a fling.
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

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
  const [visibleIndex, setVisibleIndex] = useState(0);
  const { outlines, photosByIndex, firstPage, pendingPage } = useTimeline({ service, albumId, visibleIndex });
  const rows = createTimelineRows(outlines, columnCount);

  function trackVisibleRows({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }): void {
    const middleRow = viewableItems[Math.floor(viewableItems.length / 2)]?.item;
    if (middleRow) {
      setVisibleIndex(middleRow.startIndex - (middleRow.startIndex % VISIBLE_INDEX_STEP));
    }
  }

  function openPhoto(index: number): void {
    router.push({ pathname: '/photos/viewer', params: { serviceId: service.id, albumId, index } });
  }

  function renderRow({ item: row, index }: { item: TimelineRow; index: number }): ReactElement {
    return row.kind === 'month' ? (
      <View style={[styles.month, index > 0 && styles.laterMonth]}>
        <SectionHeader size="large" title={formatCalendarDate(row.firstDay, 'monthYear')} />
      </View>
    ) : (
      <PhotoRow
        photos={range(row.photoCount).map((columnIndex) => photosByIndex.get(row.startIndex + columnIndex))}
        columnCount={columnCount}
        onOpen={(columnIndex) => openPhoto(row.startIndex + columnIndex)}
      />
    );
  }

  return (
    <RecyclingList
      {...scrollProps}
      data={rows}
      keyExtractor={({ kind, startIndex }) => `${kind}/${startIndex}`}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={trackVisibleRows}
      ListHeaderComponent={<GridHeader result={firstPage}>{header}</GridHeader>}
      ListFooterComponent={
        <PageFooter
          pages={{ items: rows, firstPage, pendingPage }}
          skeleton={<PhotoGridSkeleton columnCount={columnCount} />}
          empty={
            <StateMessage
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
