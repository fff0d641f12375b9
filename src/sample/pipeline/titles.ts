import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';

import type { SampleTitle, Video } from '../catalog/catalog';
import type { Manager } from '../scene/managers';
import { findTitleRecord } from '../state/selectors';
import type { SampleState, TitleRecord } from '../state/state';
import { untrackDownload } from './downloads';

interface MonitorOptions {
  manager: Manager;
  title: SampleTitle;
  videos: Video[];
  /** Used when the title is new to `manager`. Defaults to its first root folder. */
  rootFolderPath?: string;
}

function addTitleRecord(state: SampleState, { manager, title, rootFolderPath }: MonitorOptions): TitleRecord {
  const titleRecord: TitleRecord = {
    manager,
    title,
    profile: manager.profiles[0],
    path: `${rootFolderPath ?? manager.rootFolders[0].path}/${title.metadata.name} (${title.metadata.year})`,
    addedAtMs: state.nowMs,
    isMonitored: true,
    monitoredVideos: [],
    history: [],
    releaseCache: new Map(),
    blocklistedReleaseNames: [],
  };
  state.titleRecords.push(titleRecord);
  return titleRecord;
}

/** Monitors `videos`, first adding `title` to `manager` if it does not hold it. */
export function monitorVideos(state: SampleState, options: MonitorOptions): TitleRecord {
  const titleRecord = findTitleRecord(state, options.manager, options.title) ?? addTitleRecord(state, options);
  titleRecord.isMonitored = true;
  titleRecord.monitoredVideos = union(titleRecord.monitoredVideos, options.videos);
  return titleRecord;
}

/** Also drops the approved requests that depend on the record, so that the title can be requested again. */
export function deleteTitleRecord(state: SampleState, titleRecord: TitleRecord): void {
  const { manager, title } = titleRecord;
  for (const download of state.downloads.filter((candidate) => candidate.titleRecord === titleRecord)) {
    untrackDownload(state, download);
  }
  state.searches = state.searches.filter((search) => search.titleRecord !== titleRecord);
  state.requests = state.requests.filter(
    (request) => !(request.status === 'approved' && request.manager === manager && request.title === title),
  );
  state.titleRecords = without(state.titleRecords, titleRecord);
}

export function deleteTitleFiles(state: SampleState, { manager, title }: TitleRecord): void {
  state.files = state.files.filter((file) => file.manager !== manager || file.video.slug !== title.slug);
}
