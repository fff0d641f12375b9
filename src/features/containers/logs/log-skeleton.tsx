import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Skeleton, SkeletonBlock } from '@/ui/components/feedback/skeleton';

const LINE_WIDTHS = ['88%', '62%', '95%', '74%', '48%', '81%', '67%'] as const;

export function LogSkeleton({ lineCount }: { lineCount: number }): ReactNode {
  return (
    <Skeleton style={styles.lines}>
      {range(lineCount).map((index) => (
        <SkeletonBlock key={index} width={LINE_WIDTHS[index % LINE_WIDTHS.length]} height={9} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: { gap: theme.spacing.md, paddingVertical: 6 },
}));
