import type { FormatNumberOptions, IntlShape } from 'react-intl';

export type FormatNumber = (value: number, options?: FormatNumberOptions) => string;

export interface NumberFormatters {
  formatNumber: FormatNumber;
  /** "64%" for a `fraction` of 0.64. */
  formatPercent: (fraction: number) => string;
  /** "8.0" for a `rating` of 8. */
  formatRating: (rating: number) => string;
  /** "48 °C" */
  formatTemperature: (celsius: number) => string;
}

// Rounding would otherwise show an unfinished download as 100%.
const MAX_INCOMPLETE_FRACTION = 0.99;

export function createNumberFormatters(intl: IntlShape): NumberFormatters {
  return {
    formatNumber: (value, options) => intl.formatNumber(value, options),
    formatRating: (rating) => intl.formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    formatTemperature: (celsius) => `${intl.formatNumber(celsius, { maximumFractionDigits: 0 })}\u00A0°C`,
    formatPercent: (fraction) =>
      intl.formatNumber(fraction < 1 ? Math.min(fraction, MAX_INCOMPLETE_FRACTION) : fraction, { style: 'percent' }),
  };
}
