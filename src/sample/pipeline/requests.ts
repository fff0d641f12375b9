import { selectSeasonVideos } from '../catalog/catalog-queries';
import { hasVersion } from '../state/selectors';
import type { RequestRecord, SampleState } from '../state/state';
import { startSearch } from './searches';
import { monitorVideos } from './titles';

/** Approves `request` and sends it to its manager, which starts a search. */
export function dispatchRequest(state: SampleState, request: RequestRecord): void {
  const { manager, title } = request;
  const videos = selectSeasonVideos(title, request.seasonNumbers);
  const titleRecord = monitorVideos(state, { manager, title, videos });
  titleRecord.profile = request.profile;
  request.status = 'approved';
  startSearch(state, titleRecord, videos);
}

/** Marks as available each approved request whose videos are all in the library. */
export function completeRequests(state: SampleState): void {
  for (const request of state.requests.filter(({ status }) => status === 'approved')) {
    const videos = selectSeasonVideos(request.title, request.seasonNumbers);
    if (videos.every((video) => hasVersion(state, video, request.manager.is4k))) {
      request.status = 'available';
    }
  }
}
