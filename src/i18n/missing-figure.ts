/** Shown in place of a number that is not available. */
export const MISSING_FIGURE = '–';
