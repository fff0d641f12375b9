import { randomInt, randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { z } from 'zod';

import { readQuery } from '../http/query-reader';
import { requireFound, type Resource } from '../http/responses';
import type { QuickConnectRequest, StackState } from '../state/stack-state';
import { type JellyfinEnv, logInUser, readAuthorization, requireViewer } from './auth-routes';

const CODE_LIFETIME_MS = 10 * 60_000;

const secretSchema = z.object({ Secret: z.string() });

/** The routes that a device calls before it has a token. */
export function createQuickConnectRoutes(state: StackState): Hono {
  const routes = new Hono();

  routes.post('/QuickConnect/Initiate', (context) => {
    const { Client, Device, DeviceId, Version } = readAuthorization(context);
    if (!Client || !Device || !DeviceId || !Version) {
      return context.text('Error processing request.', 400);
    }
    const request = {
      code: String(randomInt(100_000, 1_000_000)),
      secret: randomUUID(),
      deviceId: DeviceId,
      expiresAtMs: state.nowMs + CODE_LIFETIME_MS,
    };
    state.quickConnectRequests.push(request);
    return context.json(serialiseRequest(request));
  });

  routes.get('/QuickConnect/Connect', (context) =>
    context.json(serialiseRequest(getRequest(state, 'secret', readQuery(context).getString('secret')))),
  );

  routes.post('/Users/AuthenticateWithQuickConnect', async (context) => {
    const { user, deviceId } = getRequest(state, 'secret', secretSchema.parse(await context.req.json()).Secret);
    return context.json(logInUser(state, requireFound(user), deviceId));
  });

  return routes;
}

/** A user approves a code for themselves. An administrator or the API key may name another user. */
export function createQuickConnectApprovalRoutes(state: StackState): Hono<JellyfinEnv> {
  const routes = new Hono<JellyfinEnv>();

  routes.post('/QuickConnect/Authorize', (context) => {
    getRequest(state, 'code', readQuery(context).getString('code')).user = requireViewer(state, context);
    return context.json(true);
  });

  return routes;
}

function getRequest(state: StackState, key: 'code' | 'secret', value: string | undefined): QuickConnectRequest {
  return requireFound(
    state.quickConnectRequests.find((request) => request[key] === value && request.expiresAtMs > state.nowMs),
  );
}

function serialiseRequest({ code, secret, deviceId, user }: QuickConnectRequest): Resource {
  return { Code: code, Secret: secret, DeviceId: deviceId, Authenticated: user !== undefined };
}
