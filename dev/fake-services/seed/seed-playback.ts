import { millisecondsInHour } from 'date-fns/constants';

import { getTitleBySlug, type PlaybackSession, type StackState, type Username } from '../state/stack-state';

interface PlaybackSeed {
  username: Username;
  slug: string;
  /** The number of videos, counted from the first, that the user has finished. */
  playedCount: number;
  /** The resume position in the following video, from 0 to 1. */
  progress?: number;
  /** Set if that video is playing now. */
  session?: Pick<PlaybackSession, 'client' | 'deviceName' | 'isTranscoding'>;
}

const TV_SESSION = { client: 'Jellyfin Android TV', deviceName: 'Living Room TV', isTranscoding: false };
const TABLET_SESSION = { client: 'Jellyfin iOS', deviceName: 'iPad', isTranscoding: true };

/** Most recently played first. */
const PLAYBACK_SEEDS: PlaybackSeed[] = [
  { username: 'maya', slug: 'a-thousand-small-fires', playedCount: 0, progress: 0.35, session: TV_SESSION },
  { username: 'theo', slug: 'fox-of-the-thousand-gates', playedCount: 3, progress: 0.2, session: TABLET_SESSION },
  { username: 'alex', slug: 'ringfall', playedCount: 9, progress: 0.58 },
  { username: 'alex', slug: 'a-sword-for-the-mountain', playedCount: 0, progress: 0.31 },
  { username: 'alex', slug: 'the-floor-above', playedCount: 0, progress: 0.74 },
  { username: 'alex', slug: 'whorl', playedCount: 8 },
  { username: 'alex', slug: 'the-quiet-band', playedCount: 2 },
  { username: 'alex', slug: 'fox-of-the-thousand-gates', playedCount: 7 },
  { username: 'alex', slug: 'mildly-urgent', playedCount: 18 },
  { username: 'alex', slug: 'rain-on-calder-street', playedCount: 1 },
  { username: 'alex', slug: 'nine-miles-to-mercy', playedCount: 1 },
  { username: 'maya', slug: 'the-gilt', playedCount: 4, progress: 0.47 },
  { username: 'maya', slug: 'mildly-urgent', playedCount: 7 },
  { username: 'maya', slug: 'whorl', playedCount: 12 },
  { username: 'maya', slug: 'deux-parapluies', playedCount: 1 },
  { username: 'maya', slug: 'the-deep-end-of-august', playedCount: 1 },
  { username: 'theo', slug: 'captain-pickles-deep-sea-club', playedCount: 9 },
  { username: 'theo', slug: 'wild-meridian', playedCount: 1 },
  { username: 'theo', slug: 'fathom-song', playedCount: 1 },
];

export function seedPlayback(state: StackState): void {
  for (const [index, { username, slug, playedCount, progress, session }] of PLAYBACK_SEEDS.entries()) {
    const user = state.users[username];
    const { videos } = getTitleBySlug(state, slug);
    const lastPlayedAtMs = state.nowMs - index * 5 * millisecondsInHour;
    for (const { id } of videos.slice(0, playedCount)) {
      user.watchStatesByVideoId.set(id, { isPlayed: true, progress: 0, lastPlayedAtMs });
    }

    const video = videos[playedCount];
    if (!video || progress === undefined) {
      continue;
    }
    user.watchStatesByVideoId.set(video.id, { isPlayed: false, progress, lastPlayedAtMs });
    if (session) {
      state.playbackSessions.push({ ...session, user, video, initialProgress: progress });
    }
  }
}
