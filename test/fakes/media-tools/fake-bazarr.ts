import { type Context, Hono } from 'hono';

const API_KEY = 'bazarr-key';
const FRENCH = { name: 'French', code2: 'fr', code3: 'fra', forced: false, hi: false };

async function downloadSubtitle(context: Context, video: { missing_subtitles: (typeof FRENCH)[] }): Promise<Response> {
  const form = new URLSearchParams(await context.req.text());
  const requestedKey = [form.get('language'), form.get('forced'), form.get('hi')].join();
  video.missing_subtitles = video.missing_subtitles.filter(
    ({ code2, forced, hi }) => [code2, forced, hi].join() !== requestedKey,
  );
  return context.body(null, 204);
}

export function createFakeBazarr({ movieImdbId = 'tt500' }: { movieImdbId?: string | null } = {}) {
  const movie = { radarrId: 5, title: 'Rootcellar', missing_subtitles: [FRENCH, { ...FRENCH, forced: true }] };
  const series = { sonarrSeriesId: 8, title: 'Whorl', tvdbId: 800, imdbId: 'tt800' };
  const episode = { sonarrSeriesId: 8, sonarrEpisodeId: 81, missing_subtitles: [FRENCH] };
  const sendPage = (data: object[]): Response => Response.json({ data, total: data.length });
  const sendWantedPage = (row: { missing_subtitles: unknown[]; [field: string]: unknown }): Response =>
    sendPage(row.missing_subtitles.length > 0 ? [row] : []);

  const app = new Hono();
  app.get('/api/system/ping', (context) => context.json({ status: 'OK' }));
  app.use('/api/*', async (context, next) =>
    context.req.header('x-api-key') === API_KEY ? next() : context.body(null, 401),
  );
  app.get('/api/system/status', (context) => context.json({ data: { bazarr_version: '1.6.3' } }));
  app.get('/api/movies/wanted', () => sendWantedPage(movie));
  app.get('/api/episodes/wanted', () => sendWantedPage({ ...episode, seriesTitle: 'Whorl', episode_number: '2x10' }));
  app.get('/api/movies', ({ req }) =>
    sendPage(req.queries('radarrid[]')?.includes('5') ? [{ ...movie, imdbId: movieImdbId }] : []),
  );
  app.get('/api/series', ({ req }) => sendPage(req.queries('seriesid[]')?.includes('8') ? [series] : []));
  app.get('/api/episodes', ({ req }) =>
    Response.json({ data: req.query('seriesid[]') === '8' ? [{ ...episode, season: 2, episode: 10 }] : [] }),
  );
  app.patch('/api/movies/subtitles', (context) =>
    context.req.query('radarrid') === '5' ? downloadSubtitle(context, movie) : context.notFound(),
  );
  app.patch('/api/episodes/subtitles', (context) => {
    const { seriesid, episodeid } = context.req.query();
    return seriesid === '8' && episodeid === '81' ? downloadSubtitle(context, episode) : context.notFound();
  });
  return { app, credentials: { apiKey: API_KEY } };
}
