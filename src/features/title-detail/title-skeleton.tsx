import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { sizes } from '@/ui/theme/tokens';

import { TitleColumns } from './title-columns';
import { useTitleLayout } from './use-title-layout';

function ParagraphBlocks(): ReactNode {
  return (
    <View style={styles.lines}>
      <SkeletonBlock height={12} />
      <SkeletonBlock height={12} />
      <SkeletonBlock width="60%" height={12} />
    </View>
  );
}

export function OverviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <ParagraphBlocks />
    </Skeleton>
  );
}

export function TitleSkeleton(): ReactNode {
  const { hasTwoColumns, minHeroHeight, posterWidth } = useTitleLayout();
  const button = <SkeletonBlock height={sizes.button} />;
  const card = <SkeletonBlock height={140} radius="card" />;

  return (
    <Skeleton style={styles.screen}>
      <View style={styles.hero(minHeroHeight)}>
        <SkeletonBlock width={posterWidth} aspectRatio={ASPECT_RATIOS.poster} radius="poster" />
        <View style={styles.heading}>
          <SkeletonBlock width="80%" height={26} />
          <SkeletonBlock width="60%" height={12} />
          <SkeletonBlock width="40%" height={20} />
        </View>
      </View>
      {hasTwoColumns ? (
        <TitleColumns
          main={
            <>
              <ParagraphBlocks />
              {card}
            </>
          }
          side={
            <>
              {button}
              {card}
            </>
          }
        />
      ) : (
        <View style={styles.singleColumn}>
          {button}
          <ParagraphBlocks />
          {card}
        </View>
      )}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { gap: theme.spacing.md },
  singleColumn: { gap: theme.spacing.lg, paddingHorizontal: theme.screenInset },
  hero: (height: number) => ({
    height,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: { compact: 14, wide: theme.spacing.xl },
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.screenInset,
  }),
  heading: { flex: 1, gap: theme.spacing.md },
  lines: { gap: 10, paddingVertical: theme.spacing.sm },
}));
