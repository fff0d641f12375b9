import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Episodes arrive a season at a time, so one title in the row takes this many episodes on average. */
export const EPISODES_PER_TITLE = 10;

/** The import of a film, or of one episode of a series. */
interface Addition {
  titleItemId: string;
  addedAtMs?: number;
}

/** Returns the newest addition of each title, newest first. */
export function selectNewestAdditions(additions: Addition[], limit: number): Addition[] {
  const sortedAdditions = orderBy(additions, [({ addedAtMs = 0 }) => addedAtMs], ['desc']);
  return uniqBy(sortedAdditions, (addition) => addition.titleItemId).slice(0, limit);
}
