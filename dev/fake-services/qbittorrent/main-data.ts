import { pickBy } from 'es-toolkit/object/pickBy';

import type { Resource } from '../http/responses';
import type { StackState, SyncCursor, SyncRecord } from '../state/stack-state';
import { getSavePath, TORRENT_CATEGORIES } from '../state/torrents';
import { serialiseServerState, serialiseTorrent } from './torrent-resource';

export function createSyncCursor(rid: number, state: StackState): SyncCursor {
  return {
    rid,
    torrentsByHash: Object.fromEntries(state.torrents.map((torrent) => [torrent.hash, serialiseTorrent(torrent)])),
    serverState: serialiseServerState(state),
  };
}

export function serialiseCategories(): Resource {
  return Object.fromEntries(
    Object.values(TORRENT_CATEGORIES).map((name) => [name, { name, savePath: getSavePath(name) }]),
  );
}

export function serialiseFullUpdate(cursor: SyncCursor): Resource {
  return {
    rid: cursor.rid,
    full_update: true,
    torrents: omitIfEmpty(cursor.torrentsByHash),
    categories: serialiseCategories(),
    server_state: cursor.serverState,
  };
}

/** Contains only the fields that differ from `previous`; without any change it is `{"rid":N}`. */
export function serialiseDelta(previous: SyncCursor, current: SyncCursor): Resource {
  const changedTorrents = Object.entries(current.torrentsByHash).flatMap(([hash, record]) => {
    const changedFields = getChangedFields(previous.torrentsByHash[hash] ?? {}, record);
    return changedFields ? [[hash, changedFields] as const] : [];
  });
  const removedHashes = Object.keys(previous.torrentsByHash).filter((hash) => !(hash in current.torrentsByHash));
  return {
    rid: current.rid,
    torrents: omitIfEmpty(Object.fromEntries(changedTorrents)),
    torrents_removed: omitIfEmpty(removedHashes),
    server_state: getChangedFields(previous.serverState, current.serverState),
  };
}

function getChangedFields(previous: SyncRecord, current: SyncRecord): object | undefined {
  return omitIfEmpty(pickBy(current, (value, key) => value !== previous[key]));
}

function omitIfEmpty(collection: object): object | undefined {
  return Object.keys(collection).length > 0 ? collection : undefined;
}
