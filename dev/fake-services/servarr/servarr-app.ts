import { pascalCase } from 'es-toolkit/string/pascalCase';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ZodError } from 'zod';

import { formatTimestamp } from '../http/date-formats';
import { readQuery } from '../http/query-reader';
import { createImageResponse, requireFound } from '../http/responses';
import { listRootFolders, QUALITY_PROFILES } from '../state/library';
import type { StackState } from '../state/stack-state';
import { createCommandRoutes } from './command-routes';
import { serialiseQualityProfile } from './common-resources';
import { createDiagnosticRoutes } from './diagnostic-routes';
import { createHistoryRoutes } from './history-routes';
import { createManualImportRoutes } from './manual-import';
import { createNotificationRoutes } from './notification-routes';
import { createQueueRoutes } from './queue-routes';
import { createReleaseRoutes } from './release-routes';
import type { ServarrProduct } from './servarr-product';
import { createTitleRoutes } from './title-routes';
import { getLibraryTitle } from './title-settings';

const COVER_FILE_PATTERN = /^(poster|fanart)(-\d+)?\.jpg$/;

/** Serves `productRoutes` and the routes that Radarr and Sonarr share under `/api/v3`. */
export function createServarrApp(state: StackState, product: ServarrProduct, productRoutes: Hono): Hono {
  const app = new Hono();

  app.onError(createErrorResponse);
  app.get('/ping', (context) => context.json({ status: 'OK' }));
  app.get('/MediaCover/*', (context) => context.redirect('/login'));

  app.use('/api/*', async (context: Context, next) => {
    if (readApiKey(context) !== product.apiKey) {
      return context.body(null, 401);
    }
    context.header('X-Application-Version', product.version);
    return next();
  });

  app.route(`/api/v3/${product.resourceName}`, createTitleRoutes(state, product));
  app.route('/api/v3/queue', createQueueRoutes(state, product));
  app.route('/api/v3/history', createHistoryRoutes(state, product));
  app.route('/api/v3/release', createReleaseRoutes(state, product));
  app.route('/api/v3/command', createCommandRoutes(state, product));
  app.route('/api/v3', createSystemRoutes(state, product));
  app.route('/api/v3/manualimport', createManualImportRoutes(state, product));
  app.route('/api/v3', createDiagnosticRoutes(product));
  app.route('/api/v3/notification', createNotificationRoutes(product));
  app.route('/api/v3', productRoutes);

  app.get('/api/v3/mediacover/:id/:fileName', (context) => {
    const title = getLibraryTitle(state, product.mediaType, Number(context.req.param('id')));
    const coverType = requireFound(COVER_FILE_PATTERN.exec(context.req.param('fileName'))?.[1]);
    return createImageResponse(title, coverType === 'poster' ? 'posters' : 'backdrops');
  });

  return app;
}

function createSystemRoutes(state: StackState, { appName, version, mediaType }: ServarrProduct): Hono {
  const routes = new Hono();

  routes.get('/system/status', (context) =>
    context.json({
      appName,
      instanceName: appName,
      version,
      isProduction: true,
      isLinux: true,
      isDocker: true,
      osName: 'alpine',
      authentication: 'forms',
      urlBase: '',
      startTime: formatTimestamp(state.startedAtMs),
    }),
  );

  routes.get('/qualityprofile', (context) =>
    context.json(QUALITY_PROFILES.map((profile) => serialiseQualityProfile(mediaType, profile))),
  );

  routes.get('/rootfolder', (context) =>
    context.json(
      listRootFolders(mediaType).map((rootFolder) => ({ ...rootFolder, accessible: true, unmappedFolders: [] })),
    ),
  );

  return routes;
}

function readApiKey(context: Context): string | undefined {
  return (
    readQuery(context).getString('apikey') ??
    context.req.header('X-Api-Key') ??
    context.req.header('Authorization')?.replace('Bearer ', '')
  );
}

function createErrorResponse(error: Error, context: Context): Response {
  if (error instanceof HTTPException) {
    return error.getResponse();
  }
  if (!(error instanceof ZodError)) {
    return context.json({ message: error.message, description: error.stack }, 500);
  }

  const failures = error.issues.map(({ path, message }) => ({
    propertyName: pascalCase(path.join(' ')),
    errorMessage: message,
    severity: 'error',
  }));
  return context.json(failures, 400);
}
