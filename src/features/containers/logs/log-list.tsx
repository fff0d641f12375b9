import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { spacing } from '@/ui/theme/tokens';

import type { BufferedLine } from './log-buffer';
import { LogLineText } from './log-line-text';

interface LogListProps {
  lines: BufferedLine[];
  query: string;
  hasTimestamps: boolean;
  /** Keeps the last line in view. */
  isFollowing: boolean;
  onDrag: () => void;
}

export function LogList({ lines, query, hasTimestamps, isFollowing, onDrag }: LogListProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps({ width: 'full' });
  const { colors } = useUnistyles().theme;
  const listRef = useRef<FlashListRef<BufferedLine>>(null);

  function revealLastLine(): void {
    if (isFollowing) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  useEffect(revealLastLine, [isFollowing]);

  return (
    <RecyclingList
      {...scrollProps}
      ref={listRef}
      style={{ borderTopWidth: 1, borderTopColor: colors.separator }}
      contentContainerStyle={[contentContainerStyle, { paddingBottom: spacing.sm }]}
      data={lines}
      keyExtractor={({ id }) => String(id)}
      keyboardDismissMode="on-drag"
      onLayout={revealLastLine}
      onContentSizeChange={revealLastLine}
      onScrollBeginDrag={onDrag}
      renderItem={({ item }) => <LogLineText selectable line={item} query={query} hasTimestamp={hasTimestamps} />}
    />
  );
}
