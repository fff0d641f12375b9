import { without } from 'es-toolkit/array/without';

import type { Video } from '../catalog/catalog';
import type { SampleState, SearchRecord, TitleRecord } from '../state/state';
import { addDownload } from './downloads';
import { findBestRelease, groupByRelease } from './releases';

export function startSearch(state: SampleState, titleRecord: TitleRecord, videos: Video[]): void {
  state.searches.push({ titleRecord, videos, startedAtMs: state.nowMs });
}

/** Grabs the best release for each searched video that is missing or can be upgraded. */
export function completeSearch(state: SampleState, search: SearchRecord): void {
  const { titleRecord, videos } = search;
  const grabbableVideos = videos.filter((video) => findBestRelease(state, titleRecord, [video]));
  const releases = groupByRelease(titleRecord.title, grabbableVideos).flatMap(
    (group) => findBestRelease(state, titleRecord, group) ?? [],
  );
  for (const release of releases) {
    addDownload(state, titleRecord, release);
  }
  state.searches = without(state.searches, search);
}
