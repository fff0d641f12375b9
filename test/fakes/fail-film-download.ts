import { without } from 'es-toolkit/array/without';
import { invariant } from 'es-toolkit/util/invariant';

import { recordHistory } from '@dev/fake-services/state/pipeline';
import type { StackState } from '@dev/fake-services/state/stack-state';

/** Moves a film's download from the fake Radarr's queue to its history as failed. Returns the film's name. */
export function failFilmDownload(state: StackState) {
  const download = state.queue.find(({ release }) => release.title.mediaType === 'movie');
  invariant(download, 'The queue has no film');
  state.queue = without(state.queue, download);
  recordHistory(state, 'downloadFailed', download, Date.now());
  return download.release.title.name;
}
