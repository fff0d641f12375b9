import { millisecondsInSecond } from 'date-fns/constants';

import { appendQuery } from '../../http/query-string';
import type { PlayableItem } from '../../model/media-server';
import type { WatchTracker } from '../../model/watch-tracker';
import { API_PATH, type RunCommand } from './api';
import { activitySchema, historySchema, type PlaybackResource, topUsersSchema } from './schemas';

const PLAY_METHODS = { 'direct play': 'directPlay', copy: 'directStream', transcode: 'transcode' } as const;
// `grouping` merges the parts of a resumed playback, and `include_activity` would add the running sessions.
const HISTORY_QUERY = {
  grouping: 1,
  include_activity: 0,
  order_column: 'stopped',
  order_dir: 'desc',
  media_type: 'movie,episode,live',
};
const HISTORY_PAGE_SIZE = 200;
const TOP_USERS_QUERY = { grouping: 1, stat_id: 'top_users', stats_type: 'duration', stats_count: 5 };

function mapItem(serviceId: string, row: PlaybackResource): PlayableItem {
  const isEpisode = row.media_type === 'episode';
  const titleItemId = String(row.grandparent_rating_key ?? row.rating_key);
  const imageQuery = { cmd: 'pms_image_proxy', img: `/library/metadata/${titleItemId}/art`, width: 640, height: 360 };
  return {
    serviceId,
    itemId: String(row.rating_key),
    titleItemId,
    titleName: isEpisode ? row.grandparent_title : row.title,
    episode: isEpisode
      ? { name: row.title, seasonNumber: row.parent_media_index, episodeNumber: row.media_index }
      : undefined,
    thumbnail: { kind: 'service', serviceId, path: appendQuery(API_PATH, imageQuery) },
    positionSec: 0,
    isPlayed: false,
  };
}

export function createWatchTracker(serviceId: string, runCommand: RunCommand): WatchTracker {
  return {
    async listSessions() {
      const { sessions } = await runCommand('get_activity', activitySchema);
      return sessions.map((session) => ({
        id: String(session.session_key),
        item: {
          ...mapItem(serviceId, session),
          positionSec: session.view_offset / millisecondsInSecond,
          durationSec: session.duration && session.duration / millisecondsInSecond,
        },
        viewerName: session.friendly_name,
        deviceName: session.player,
        isPaused: session.state === 'paused',
        playMethod: PLAY_METHODS[session.transcode_decision],
      }));
    },

    async listRecentPlays({ cursor }) {
      const start = Number(cursor ?? 0);
      const end = start + HISTORY_PAGE_SIZE;
      const query = { ...HISTORY_QUERY, start, length: HISTORY_PAGE_SIZE };
      const { data: rows, recordsFiltered } = await runCommand('get_history', historySchema, query);
      const items = rows.map((row) => ({
        id: String(row.row_id),
        item: { ...mapItem(serviceId, row), isPlayed: row.watched_status === 1 },
        viewerName: row.friendly_name,
        deviceName: row.player,
        endedAtMs: row.stopped * millisecondsInSecond,
        progress: Math.min(row.percent_complete / 100, 1),
      }));
      return { items, nextCursor: end < recordsFiltered ? String(end) : undefined };
    },

    async listViewerTotals({ dayCount }) {
      const { rows } = await runCommand('get_home_stats', topUsersSchema, { ...TOP_USERS_QUERY, time_range: dayCount });
      return rows.map((row) => ({ viewerName: row.friendly_name, durationSec: row.total_duration }));
    },
  };
}
