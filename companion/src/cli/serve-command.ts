import type { Config } from '../config';
import type { Database } from '../database/database';
import { createLogger } from '../logger';
import { startServer } from '../server';

/** Resolves after SIGTERM or SIGINT, when the server has shut down. */
export async function runServeCommand(config: Config, database: Database): Promise<void> {
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, database, logger);
  logger.info({ url: config.publicUrl, port: server.port, tlsMode: config.tlsMode }, 'Companion started');

  // The handlers stay installed: npm forwards a terminal's SIGINT, so it arrives twice and must not interrupt an update.
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info('Companion stopping');
  await server.stop();
  logger.info('Companion stopped');
}
