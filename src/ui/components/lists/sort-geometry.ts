import { moveItem } from './move-item';

const MAX_EDGE_ZONE_HEIGHT = 72;

export interface ListLayout {
  /** In the order of display. */
  keys: string[];
  /** Has no entry for a row that has not been measured. */
  heightsByKey: Record<string, number>;
  gap: number;
}

export interface VerticalRange {
  top: number;
  bottom: number;
}

/** The distance from the top of the list to the top of the row at `index`. */
export function getRowOffset({ keys, heightsByKey, gap }: ListLayout, index: number): number {
  'worklet';
  return keys.slice(0, index).reduce((offset, key) => offset + (heightsByKey[key] ?? 0) + gap, 0);
}

export function getListHeight(layout: ListLayout): number {
  'worklet';
  return Math.max(getRowOffset(layout, layout.keys.length) - layout.gap, 0);
}

/** Returns the keys in the order that puts the row `key` nearest to `offset`. */
export function moveKeyToOffset(layout: ListLayout, key: string, offset: number): string[] {
  'worklet';
  const remainingLayout = { ...layout, keys: layout.keys.filter((otherKey) => otherKey !== key) };
  const distances = layout.keys.map((_, index) => Math.abs(getRowOffset(remainingLayout, index) - offset));
  return moveItem(layout.keys, layout.keys.indexOf(key), distances.indexOf(Math.min(...distances)));
}

/** From -1 at `viewport.top` to 1 at `viewport.bottom`, and 0 when `y` is near neither. */
export function getEdgeProximity(viewport: VerticalRange, y: number): number {
  'worklet';
  const zoneHeight = Math.min(MAX_EDGE_ZONE_HEIGHT, (viewport.bottom - viewport.top) / 4);
  const depth = Math.min(y - viewport.top - zoneHeight, 0) + Math.max(y - viewport.bottom + zoneHeight, 0);
  return Math.min(Math.max(depth / zoneHeight, -1), 1);
}

/** Limits `distance` so that scrolling stops once that end of `list` is inside `viewport`. */
export function clampScrollDistance(distance: number, list: VerticalRange, viewport: VerticalRange): number {
  'worklet';
  const minDistance = Math.min(list.top - viewport.top, 0);
  const maxDistance = Math.max(list.bottom - viewport.bottom, 0);
  return Math.min(Math.max(distance, minDistance), maxDistance);
}
