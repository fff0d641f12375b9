import type { StackState, User } from '../state/stack-state';
import { createCatalogTitles } from './catalog-titles';
import { seedLibrary } from './seed-library';
import { seedPlayback } from './seed-playback';
import { seedRequests } from './seed-requests';

export function createInitialState(nowMs: number, pipelineDurationMs: number): StackState {
  const state: StackState = {
    nowMs,
    startedAtMs: nowMs,
    pipelineDurationMs,
    lastIds: { movie: 0, tv: 0, request: 0, history: 0, torrent: 0, user: 3 },
    titles: createCatalogTitles(nowMs),
    requests: [],
    searches: [],
    queue: [],
    history: [],
    torrents: [],
    qbittorrentSessions: new Map(),
    addedUsers: { jellyfin: [], seerr: [] },
    users: {
      alex: { ...createUser(1, 'Alex'), isAdmin: true },
      maya: createUser(2, 'Maya'),
      theo: { ...createUser(3, 'Theo'), requestLimit: 2 },
    },
    playbackSessions: [],
    playbackReports: [],
    transcodeSessionIds: new Set(),
    jellyfinLogins: [],
    quickConnectRequests: [],
  };
  seedLibrary(state);
  seedRequests(state);
  seedPlayback(state);
  return state;
}

function createUser(id: number, name: string): User {
  const username = name.toLowerCase();
  return {
    id,
    name,
    email: `${username}@example.com`,
    password: `${username}-password`,
    isAdmin: false,
    watchStatesByVideoId: new Map(),
  };
}
