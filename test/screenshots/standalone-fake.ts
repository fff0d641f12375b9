import { readdir, readFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import { getRequestListener } from '@hono/node-server';
import type { SocketTransport } from '@media-control/services/http/socket-transport';
import { CREDENTIAL_FIELDS, type Credentials } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { type Context, type Handler, Hono } from 'hono';

import { createUpgradeListener } from '@dev/fake-services/create-upgrade-listener';

import { enterAddressOfHandler } from './service-form-steps';
import { fillField, pressControl, relaunchApp, runSteps, type StepContext, waitForText } from './steps';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/sample');

/** A fake service that runs outside the fake stack. */
export interface StandaloneFake {
  type: ServiceType;
  createFake: () => { app: Hono; credentials: Credentials; socketTransport?: SocketTransport };
  /** Handlers of GET requests by path, which run before the fake's own. */
  overrides?: Record<string, Handler>;
}

/** Serves a new instance of the fake on loopback, and saves it through the service form. */
export async function addStandaloneFake(
  { type, createFake, overrides = {} }: StandaloneFake,
  context: StepContext,
): Promise<void> {
  const { displayName, authKinds } = getServiceDefinition(type);
  const { app, credentials, socketTransport } = createFake();
  const routes = new Hono();
  for (const [routePath, handler] of Object.entries(overrides)) {
    routes.get(routePath, handler);
  }
  const listener = getRequestListener(routes.route('/', app).fetch, { overrideGlobalObjects: false });

  const handleRequest: RequestListener = (request, response) => {
    if (context.standaloneServer.availability === 'available') {
      void listener(request, response);
    } else if (context.standaloneServer.availability === 'refusing') {
      request.destroy();
    }
  };

  await runSteps(
    [
      relaunchApp(`/services/add/${type}`),
      enterAddressOfHandler(handleRequest, socketTransport && createUpgradeListener(socketTransport)),
      ...CREDENTIAL_FIELDS[authKinds[0]].map((field) =>
        fillField(`serviceForm.credential.${field}`, credentials[field] ?? ''),
      ),
      pressControl('common.save'),
      waitForText(['serviceForm.saved', { service: displayName }]),
    ],
    context,
  );
}

/** Responds with sample artwork. The request's path selects the image. */
export function createArtworkHandler(directory: 'posters' | 'backdrops'): (context: Context) => Promise<Response> {
  return async (context) => {
    const fileNames = await readdir(path.join(SAMPLE_DIRECTORY, directory));
    const fileName = fileNames[crc32(context.req.path) % fileNames.length] ?? '';
    const image = await readFile(path.join(SAMPLE_DIRECTORY, directory, fileName));
    return context.body(new Uint8Array(image), 200, { 'Content-Type': 'image/webp' });
  };
}

export function sendServerError(): Response {
  return new Response(null, { status: 500 });
}
