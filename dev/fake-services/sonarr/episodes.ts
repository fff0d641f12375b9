import { requireFound } from '../http/responses';
import { listLibraryTitles } from '../state/library';
import type { StackState } from '../state/stack-state';
import type { Video } from '../state/title';

export function getEpisode(state: StackState, episodeId: number): Video {
  const episodes = listLibraryTitles(state, 'tv').flatMap((title) => title.videos);
  return requireFound(episodes.find(({ id }) => id === episodeId));
}
