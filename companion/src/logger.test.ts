import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { IN_MEMORY_PATH, openDatabase } from './database/database';
import { webhooks } from './database/schema';
import { getErrorMessage } from './error-message';
import { createLogger } from './logger';

function formatLogLine(error: unknown) {
  const lines: string[] = [];
  createLogger('error', { write: (line) => lines.push(line) }).error({ err: error }, 'Request failed');
  return lines.join('');
}

test.each([formatLogLine, getErrorMessage])(
  '%p gives the cause of a failed statement without its parameters',
  async (formatError) => {
    const database = await openDatabase(IN_MEMORY_PATH);
    const webhook = { serviceUrl: 'http://radarr.test', id: '1', password: 'webhook-password' };

    const [error] = await attemptAsync(() => database.insert(webhooks).values([webhook, webhook]));

    expect(formatError(error)).toContain('UNIQUE constraint failed');
    expect(formatError(error)).not.toContain('webhook-password');
  },
);
