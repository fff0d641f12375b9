import { createHash } from 'node:crypto';

import { allocateId, type StackState, type Torrent } from './stack-state';

export const TORRENT_CATEGORIES = { movie: 'radarr', tv: 'tv-sonarr' };

type NewTorrent = Pick<Torrent, 'name' | 'category' | 'sizeBytes' | 'speedBps' | 'addedAtMs'>;

export function addTorrent(state: StackState, newTorrent: NewTorrent): Torrent {
  const id = allocateId(state, 'torrent');
  const torrent = {
    ...newTorrent,
    id,
    hash: createHash('sha1').update(`${id}:${newTorrent.name}`).digest('hex'),
    downloadedBytes: 0,
    isStopped: false,
    lastActivityAtMs: newTorrent.addedAtMs,
  };
  state.torrents.push(torrent);
  return torrent;
}

export function removeTorrent(state: StackState, torrent: Torrent): void {
  state.torrents = state.torrents.filter((candidate) => candidate !== torrent);
  state.queue = state.queue.filter((download) => download.torrent !== torrent);
}

export function completeTorrent(torrent: Torrent, completedAtMs: number): void {
  torrent.downloadedBytes = torrent.sizeBytes;
  torrent.lastActivityAtMs = completedAtMs;
  torrent.completedAtMs = completedAtMs;
}

/** Applies the bytes that a transferring torrent receives between `startMs` and `endMs`. */
export function advanceTorrent(torrent: Torrent, startMs: number, endMs: number): void {
  const completesAtMs = startMs + getRemainingMs(torrent);
  if (completesAtMs <= endMs) {
    completeTorrent(torrent, completesAtMs);
    return;
  }
  torrent.downloadedBytes += Math.floor((getSpeedBps(torrent) * (endMs - startMs)) / 1000);
  torrent.lastActivityAtMs = endMs;
}

export function isComplete(torrent: Torrent): boolean {
  return torrent.completedAtMs !== undefined;
}

export function isTransferring(torrent: Torrent): boolean {
  return !isComplete(torrent) && !torrent.isStopped && torrent.speedBps > 0;
}

export function getSpeedBps({ speedBps, speedLimitBps = Infinity }: Torrent): number {
  return Math.min(speedBps, speedLimitBps);
}

export function distributeSpeedLimit({ torrents, speedLimitBps }: StackState): void {
  const runningTorrents = torrents.filter(isTransferring);
  for (const torrent of runningTorrents) {
    torrent.speedLimitBps = speedLimitBps && Math.ceil(speedLimitBps / runningTorrents.length);
  }
}

export function getRemainingBytes(torrent: Torrent): number {
  return torrent.sizeBytes - torrent.downloadedBytes;
}

export function getRemainingMs(torrent: Torrent): number {
  return Math.round((getRemainingBytes(torrent) / getSpeedBps(torrent)) * 1000);
}

export function getSavePath(category: string): string {
  return category ? `/data/torrents/${category}` : '/data/torrents';
}

export function getContentPath(torrent: Torrent): string {
  return `${getSavePath(torrent.category)}/${torrent.name}`;
}
