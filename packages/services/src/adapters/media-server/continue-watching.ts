import {
  DEFAULT_ROW_LIMIT,
  type MediaServer,
  type PlayableItem,
  type RowOptions,
  type ViewerScope,
} from '../../model/media-server';

/** The mixed list is read this many times longer than a row, so that one kind of item rarely displaces the other. */
const MIXED_LIMIT_FACTOR = 3;

/** Builds the two rows for a server that lists unfinished items and next episodes together. */
export function splitContinueWatching(
  listMixedItems: (scope: ViewerScope, limit: number) => Promise<PlayableItem[]>,
): Pick<MediaServer, 'listResumeItems' | 'listNextUp'> {
  async function listRow(
    isInRow: (item: PlayableItem) => boolean,
    { limit = DEFAULT_ROW_LIMIT, ...scope }: RowOptions = {},
  ): Promise<PlayableItem[]> {
    const items = await listMixedItems(scope, limit * MIXED_LIMIT_FACTOR);
    return items.filter(isInRow).slice(0, limit);
  }

  return {
    listResumeItems: (options) => listRow((item) => item.positionSec > 0, options),
    listNextUp: (options) => listRow((item) => item.positionSec === 0 && item.episode !== undefined, options),
  };
}
