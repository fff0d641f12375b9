import { screenInset } from './tokens';
import { useIsWide } from './use-is-wide';

/** The current `screenInset` as a number, for layout arithmetic and for third-party components. */
export function useScreenInset(): number {
  return useIsWide() ? screenInset.wide : screenInset.compact;
}
