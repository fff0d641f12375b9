import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';
import { ASPECT_RATIOS } from '@/ui/components/media/card-layout';
import { useCoverWidth } from '@/ui/navigation/cover-screen';

export function BookSkeleton(): ReactNode {
  const coverWidth = useCoverWidth();

  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={coverWidth} aspectRatio={ASPECT_RATIOS.poster} radius="poster" />
      <SkeletonBlock width="60%" height={26} />
      <SkeletonBlock width="35%" height={14} />
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { alignItems: { compact: 'center', wide: 'flex-start' }, gap: theme.spacing.lg },
}));
