export interface ChartBar {
  /** Unique in its chart. */
  label: string;
  value: number;
  valueLabel: string;
}

/** The length of `bar` relative to the longest of `bars`, from 0 to 1. */
export function getBarFraction(bar: ChartBar, bars: readonly ChartBar[]): number {
  return bar.value > 0 ? bar.value / Math.max(...bars.map(({ value }) => value)) : 0;
}
