import { Hono } from 'hono';

const API_KEY = 'tautulli-key';
export const SESSION = {
  session_key: '27',
  media_type: 'episode',
  rating_key: '153',
  grandparent_rating_key: '120',
  title: 'Nightside',
  grandparent_title: 'Ringfall',
  parent_media_index: '2',
  media_index: '3',
  friendly_name: 'Sam',
  player: 'Bedroom TV',
  state: 'paused',
  transcode_decision: 'copy',
  view_offset: '600000',
  duration: '3000000',
};
const ENDED_ROW = {
  row_id: 1124,
  media_type: 'movie',
  rating_key: 44,
  grandparent_rating_key: '',
  title: 'Rootcellar',
  grandparent_title: '',
  parent_media_index: '',
  media_index: '',
  friendly_name: 'Alex',
  player: 'iPad',
  stopped: 1_799_400_000,
  percent_complete: 96,
  watched_status: 1,
};
const DATA_BY_COMMAND: Record<string, object> = {
  get_tautulli_info: { tautulli_version: 'v2.19.2' },
  get_activity: { stream_count: '2', sessions: [SESSION, { ...SESSION, session_key: '28', media_type: 'track' }] },
  get_history: { recordsFiltered: 1, data: [ENDED_ROW] },
  get_home_stats: { stat_id: 'top_users', rows: [{ friendly_name: 'Alex', total_plays: 4, total_duration: 7200 }] },
};

export function createFakeTautulli() {
  const sendError = (message: string, status: number): Response =>
    Response.json({ response: { result: 'error', message, data: {} } }, { status });

  const app = new Hono();
  app.get('/status', (context) => context.json({ result: 'success', message: 'Ok' }));
  app.get('/api/v2', ({ req }) => {
    if ((req.query('apikey') ?? req.header('x-api-key')) !== API_KEY) {
      return sendError('Invalid apikey', 401);
    }
    const data = DATA_BY_COMMAND[req.query('cmd') ?? ''];
    return data
      ? Response.json({ response: { result: 'success', message: null, data } })
      : sendError('Unknown command', 400);
  });
  return { app, credentials: { apiKey: API_KEY } };
}
