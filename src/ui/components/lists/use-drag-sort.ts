import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type DerivedValue,
  measure,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { playSelectionHaptic } from '../../haptics';
import { getRowOffset, type ListLayout, moveKeyToOffset } from './sort-geometry';
import type { AutoScroll } from './use-auto-scroll';

interface DragSortOptions {
  keys: string[];
  gap: number;
  autoScroll: AutoScroll;
  /** If it rejects, the rows return to the order of `keys`. */
  saveOrder: (newKeys: string[]) => Promise<void>;
}

export interface DragSort {
  layout: SharedValue<ListLayout>;
  draggedKey: SharedValue<string | null>;
  /** The distance from the top of the list to the top of the dragged row. */
  dragOffset: DerivedValue<number>;
  setRowHeight: (key: string, height: number) => void;
  commitOrder: (newKeys: string[]) => void;
  /** This and the next two are worklets. They ignore a `key` while another row is dragged. */
  startDrag: (key: string) => void;
  updateDrag: (key: string, translationY: number) => void;
  endDrag: (key: string, isCancelled: boolean) => void;
}

function updateLayout(layout: SharedValue<ListLayout>, changes: Partial<ListLayout>): void {
  'worklet';
  layout.set((value) => ({ ...value, ...changes, heightsByKey: { ...value.heightsByKey, ...changes.heightsByKey } }));
}

/** Holds the displayed order of a `SortableList` on the UI thread, where a drag changes it ahead of `keys`. */
export function useDragSort(
  listRef: AnimatedRef<Animated.View>,
  { keys, gap, autoScroll, saveOrder }: DragSortOptions,
): DragSort {
  const layout = useSharedValue<ListLayout>({ keys, gap, heightsByKey: {} });
  const draggedKey = useSharedValue<string | null>(null);
  const origin = useSharedValue({ index: 0, offset: 0, centreOffset: 0 });
  const translation = useSharedValue(0);
  const dragOffset = useDerivedValue(() => origin.get().offset + translation.get() + autoScroll.distance.get());

  // Compared by value, so that a render between a drop and its save does not restore the previous order.
  const serializedKeys = JSON.stringify(keys);
  useEffect(() => {
    scheduleOnUI(updateLayout, layout, { keys: JSON.parse(serializedKeys) as string[] });
  }, [layout, serializedKeys]);

  useAnimatedReaction(
    () => ({ key: draggedKey.get(), offset: dragOffset.get() }),
    ({ key, offset }) => {
      if (key === null) {
        return;
      }
      const newKeys = moveKeyToOffset(layout.get(), key, offset);
      if (newKeys.indexOf(key) !== layout.get().keys.indexOf(key)) {
        updateLayout(layout, { keys: newKeys });
        scheduleOnRN(playSelectionHaptic);
      }
    },
  );

  function setRowHeight(key: string, height: number): void {
    scheduleOnUI(updateLayout, layout, { heightsByKey: { [key]: height } });
  }

  function commitOrder(newKeys: string[]): void {
    saveOrder(newKeys).catch(() => scheduleOnUI(updateLayout, layout, { keys }));
  }

  function updateDrag(key: string, translationY: number): void {
    'worklet';
    if (draggedKey.get() === key) {
      translation.set(translationY);
      autoScroll.dragY.set(origin.get().centreOffset + translationY);
    }
  }

  function startDrag(key: string): void {
    'worklet';
    const frame = measure(listRef);
    if (draggedKey.get() !== null || frame === null) {
      return;
    }
    const index = layout.get().keys.indexOf(key);
    const offset = getRowOffset(layout.get(), index);
    origin.set({ index, offset, centreOffset: offset + (layout.get().heightsByKey[key] ?? 0) / 2 });
    draggedKey.set(key);
    updateDrag(key, 0);
    autoScroll.start({ top: frame.pageY, bottom: frame.pageY + frame.height });
    scheduleOnRN(playSelectionHaptic);
  }

  function endDrag(key: string, isCancelled: boolean): void {
    'worklet';
    if (draggedKey.get() !== key) {
      return;
    }
    draggedKey.set(null);
    autoScroll.stop();
    if (isCancelled) {
      updateLayout(layout, { keys });
    } else if (layout.get().keys.indexOf(key) !== origin.get().index) {
      scheduleOnRN(commitOrder, layout.get().keys);
    }
  }

  return { layout, draggedKey, dragOffset, setRowHeight, commitOrder, startDrag, updateDrag, endDrag };
}
