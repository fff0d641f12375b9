/** In their default order. */
export const HOME_ROW_IDS = [
  'continueWatching',
  'nowPlaying',
  'nextUp',
  'recentlyAdded',
  'unwatched',
  'requests',
  'comingSoon',
] as const;

export type HomeRowId = (typeof HOME_ROW_IDS)[number];

/** Undefined for a malformed deep link. */
export function parseHomeRowId(routeParameter: unknown): HomeRowId | undefined {
  return HOME_ROW_IDS.find((rowId) => rowId === routeParameter);
}
