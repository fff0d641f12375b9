import { getRequestListener } from '@hono/node-server';
import { CREDENTIAL_FIELDS, type Credentials } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { noop } from 'es-toolkit';
import { Hono } from 'hono';

import { closeServers } from '@test/servers/pinned-tls/start-https-server';

import { enterAddressOfHandler } from './service-form-steps';
import { fillField, pressControl, relaunchApp, revealText, type Step, waitForContent } from './steps';

interface StandaloneFake {
  type: ServiceType;
  app: Hono;
  credentials: Credentials;
}

/** Serves a fake that is not part of the fake stack on loopback, saves it in the form and reopens the scene's URL. */
export function addStandaloneFake({ type, app, credentials }: StandaloneFake, overrides = new Hono()): Step[] {
  const { displayName, authKinds } = getServiceDefinition(type);
  const routes = new Hono();
  routes.route('/', overrides).route('/', app);
  const listener = getRequestListener(routes.fetch, { overrideGlobalObjects: false });

  return [
    relaunchApp(`/services/add/${type}`),
    enterAddressOfHandler((request, response) => void listener(request, response)),
    ...CREDENTIAL_FIELDS[authKinds[0]].map((field) =>
      fillField(`serviceForm.credential.${field}`, credentials[field] ?? ''),
    ),
    pressControl('common.save'),
    revealText(['serviceForm.saved', { service: displayName }]),
    relaunchApp(),
  ];
}

export function reopenWithoutStandaloneFake(): Step[] {
  return [waitForContent, closeServers, relaunchApp(), revealText('serviceState.offline')];
}

export function overrideRoutes(paths: string[], sendResponse: () => Response | Promise<Response>): Hono {
  const routes = new Hono();
  routes.on('GET', paths, sendResponse);
  return routes;
}

export function sendNoResponse(): Promise<Response> {
  return new Promise(noop);
}

export function sendServerError(): Response {
  return new Response(null, { status: 500 });
}
