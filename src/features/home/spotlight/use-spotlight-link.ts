import type { LibraryTitle } from '@media-control/services/model/media-server';
import { selectEpisodeToPlay } from '@media-control/services/rules/episode-order';

import { libraryEpisodesQuery } from '@/connections/queries/media-server-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import type { PlayerLink } from '@/features/titles/player-link';

/** Looks up the episode of a series while its page shows, so that the player can request the stream at once. */
export function useSpotlightLink(title: LibraryTitle, { isShown }: { isShown: boolean }): PlayerLink {
  const service = useService(title.serviceId);
  const targets =
    service && isShown && title.mediaType === 'tv' ? [{ service, parameters: { itemId: title.itemId } }] : [];
  const [result] = useTargetQueries(libraryEpisodesQuery, targets);
  return result?.data?.length ? selectEpisodeToPlay(result.data) : title;
}
