import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

import { PlainView } from './plain-view';

type RecyclingListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * After its data has shrunk, FlashList 2.3 can measure or render a cell whose index no longer exists:
 * https://github.com/Shopify/flash-list/issues/2291 and https://github.com/Shopify/flash-list/issues/2440.
 */
function rethrowUnlessStaleIndex(error: unknown): void {
  if (!(error instanceof Error && error.message.includes('not enough layouts'))) {
    throw error;
  }
}

function Cell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  function handleLayout(event: LayoutChangeEvent): void {
    if (!onLayout) {
      return;
    }
    try {
      onLayout(event);
    } catch (error) {
      rethrowUnlessStaleIndex(error);
    }
  }

  // Unistyles' View would register the cell's style again for every new offset, although it has no theme value.
  return <PlainView {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList that keeps its scroll offset when its rows reorder, and is mounted again if it renders a stale index. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ error }) => {
        rethrowUnlessStaleIndex(error);
        return <RecyclingList {...props} />;
      }}
    >
      <FlashList CellRendererComponent={Cell} maintainVisibleContentPosition={{ disabled: true }} {...props} />
    </ErrorBoundary>
  );
}
