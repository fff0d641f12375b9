import type { SampleTitle, Video } from '../catalog/catalog';
import { requireValue } from '../errors';
import type { Manager, Profile } from '../scene/managers';
import type { DownloadRecord, FileRecord, SampleState, TitleRecord, TransferRecord } from './state';

export function getProfile(manager: Manager, profileId: number): Profile {
  const profile = manager.profiles.find(({ id }) => id === profileId);
  return requireValue(profile, `Quality profile ${profileId}`);
}

export function findTitleRecord(state: SampleState, manager: Manager, title: SampleTitle): TitleRecord | undefined {
  return state.titleRecords.find((record) => record.manager === manager && record.title === title);
}

export function isVideoMonitored(titleRecord: TitleRecord, video: Video): boolean {
  return titleRecord.isMonitored && titleRecord.monitoredVideos.includes(video);
}

export function findFile(state: SampleState, manager: Manager, video: Video): FileRecord | undefined {
  return state.files.find((file) => file.manager === manager && file.video === video);
}

/** The request manager follows the standard and the 4K version of a video separately. */
export function hasVersion(state: SampleState, video: Video, is4k: boolean): boolean {
  return state.files.some((file) => file.video === video && file.manager.is4k === is4k);
}

export function listTrackedDownloads(state: SampleState, manager: Manager): DownloadRecord[] {
  return state.downloads.filter((download) => download.isTracked && download.titleRecord.manager === manager);
}

export function listTransfers(state: SampleState): TransferRecord[] {
  return [...state.downloads, ...state.linkedTransfers];
}

export function listClientTransfers(state: SampleState, clientId: string): TransferRecord[] {
  return listTransfers(state).filter((transfer) => transfer.clientId === clientId);
}

export function isTransferring({ status, fault, completedAtMs }: TransferRecord): boolean {
  return status === 'active' && fault !== 'noSeeders' && completedAtMs === undefined;
}

export function getAverageSpeedBps({ averageSpeedBps, speedLimitBps = Infinity }: TransferRecord): number {
  return Math.min(averageSpeedBps, speedLimitBps);
}

export function getRemainingTransferMs(transfer: TransferRecord): number {
  return Math.round((1000 * transfer.release.sizeBytes * (1 - transfer.progress)) / getAverageSpeedBps(transfer));
}

export function getEtaSec(download: TransferRecord): number | undefined {
  return isTransferring(download) ? Math.ceil(getRemainingTransferMs(download) / 1000) : undefined;
}
