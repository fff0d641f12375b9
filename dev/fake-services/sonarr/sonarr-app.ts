import { Hono } from 'hono';

import { createServarrApp } from '../servarr/servarr-app';
import type { StackState } from '../state/stack-state';
import { createEpisodeRoutes } from './episode-routes';
import { createSeriesRoutes } from './series-routes';
import { SONARR } from './sonarr-product';

export function createSonarrApp(state: StackState): Hono {
  const routes = new Hono();
  routes.route('/', createSeriesRoutes(state));
  routes.route('/', createEpisodeRoutes(state));
  return createServarrApp(state, SONARR, routes);
}
