import { Hono } from 'hono';

const API_KEY = 'jackettkey0123456789jackettkey01';
const XML_HEADERS = { 'content-type': 'application/xml' };
const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const INDEXERS_XML = `<indexers>
  <indexer id="harbour" configured="true">
    <title>Harbour &amp; Co</title>
    <caps><server title="Jackett" /></caps>
  </indexer>
  <indexer id="lantern" configured="true">
    <title>Lantern</title>
  </indexer>
</indexers>`;
const OUTCOMES = [
  { ID: 'harbour', Name: 'Harbour & Co', Status: 2, Results: 1, Error: null },
  {
    ID: 'lantern',
    Name: 'Lantern',
    Status: 1,
    Results: 0,
    Error: 'Jackett.Common.IndexerException: Exception (lantern): Login failed\n   at Jackett.Common.Indexers',
  },
];
const RESULT = {
  Tracker: 'Harbour & Co',
  TrackerId: 'harbour',
  Title: 'Rootcellar.2019.1080p.BluRay',
  Guid: 'https://harbour.test/1',
  Link: `http://jackett.test/dl/harbour/?jackett_apikey=${API_KEY}&path=abc`,
  MagnetUri: null,
  Size: 8e9,
  Seeders: 42,
  PublishDate: '2027-01-02T10:00:00+00:00',
};
const MOVIE_CATEGORY = '2000';

interface FakeJackettOptions {
  /** Overrides fields of the search result. */
  result?: object;
  /** The indexers that another client has recently queried. */
  usedIndexerIds?: string[];
}

export function createFakeJackett({ result, usedIndexerIds = [] }: FakeJackettOptions = {}) {
  /** The indexer of each query that reached a tracker. */
  const trackerQueries: string[] = [];

  function getStatus({ ID, Error: error }: (typeof OUTCOMES)[number]): string {
    if (![...usedIndexerIds, ...trackerQueries].includes(ID)) {
      return 'unknown';
    }
    return error === null ? 'healthy' : 'failing';
  }

  const app = new Hono();
  app.get('/health', (context) => context.json({ status: 'OK' }));
  app.get('/api/v2.0/indexers/all/results/torznab/api', (context) => {
    const isKeyValid = context.req.query('apikey') === API_KEY;
    const root = isKeyValid ? INDEXERS_XML : '<error code="100" description="Invalid API Key" />';
    return context.body(`${XML_DECLARATION}\n${root}`, 200, XML_HEADERS);
  });
  app.get('/api/v2.0/indexers/:filter/results', (context) => {
    const { apikey, Query: query = '', 'Tracker[]': trackerId, 'Category[]': category } = context.req.query();
    if (apikey !== API_KEY) {
      return context.body(null, 401);
    }
    const filter = context.req.param('filter');
    const matches = OUTCOMES.filter((outcome) => filter === 'all' || filter === `status:${getStatus(outcome)}`);
    if (matches.length === 0) {
      return context.text('Indexer is not configured', 404);
    }
    const outcomes = matches.filter(({ ID }) => trackerId === undefined || trackerId === ID);
    if (category !== undefined && category !== MOVIE_CATEGORY) {
      const skippedOutcomes = outcomes.map((outcome) => ({ ...outcome, Status: 2, Results: 0, Error: null }));
      return context.json({ Results: [], Indexers: skippedOutcomes });
    }
    trackerQueries.push(...outcomes.map(({ ID }) => ID));
    const hasResult = outcomes.some(({ ID }) => ID === RESULT.TrackerId) && RESULT.Title.includes(query);
    return context.json({ Results: hasResult ? [{ ...RESULT, ...result }] : [], Indexers: outcomes });
  });
  return { app, credentials: { apiKey: API_KEY }, trackerQueries };
}
