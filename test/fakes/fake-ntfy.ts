import { Hono } from 'hono';

interface Publication {
  topic: string;
  title?: string;
  message?: string;
  click?: string;
}

/** A server without users, so it refuses any token. A subscription ends after the cached messages. */
export function createFakeNtfy() {
  const messages: Publication[] = [];
  const app = new Hono();
  let eventCount = 0;

  function createEvent(event: 'open' | 'message', publication: Publication) {
    eventCount += 1;
    return { id: `event${eventCount}`, time: Math.floor(Date.now() / 1000), event, ...publication };
  }

  app.use(async (context, next) =>
    context.req.header('authorization') === undefined
      ? next()
      : context.json({ code: 40101, http: 401, error: 'unauthorized' }, 401),
  );
  app.post('/', async (context) => {
    const message = createEvent('message', await context.req.json<Publication>());
    messages.push(message);
    return context.json(message);
  });
  app.get('/:topic/json', (context) => {
    const topic = context.req.param('topic');
    const cachedMessages = messages.filter((message) => message.topic === topic);
    const events = context.req.query('poll') ? cachedMessages : [createEvent('open', { topic }), ...cachedMessages];
    const lines = events.map((event) => `${JSON.stringify(event)}\n`);
    return context.body(lines.join(''), 200, { 'content-type': 'application/x-ndjson; charset=utf-8' });
  });

  return { app, messages, credentials: {} };
}
