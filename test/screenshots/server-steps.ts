import { getRequestListener } from '@hono/node-server';
import { CREDENTIAL_FIELDS, type Credentials } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { noop } from 'es-toolkit';
import type { Hono } from 'hono';

import type { Scene } from './define-scenes';
import { enterAddressOfHandler } from './service-form-steps';
import { fillField, pressControl, relaunchApp, revealText, type Step } from './steps';

type Availability = 'answering' | 'hanging' | 'refusing';

interface ServerSceneOptions {
  type: ServiceType;
  createServer: () => { app: Hono; credentials: Credentials };
  url: string;
  /** Applies from the first opening of `url`. */
  availability?: Availability;
  /** Reopens `url` after `steps`, with the server refusing connections. */
  isReopenedOffline?: boolean;
  steps?: Step[];
}

/** A scene on a service that is not part of the fake stack, which it saves through the form. */
export function createServerScene({
  type,
  createServer,
  url,
  availability = 'answering',
  isReopenedOffline,
  steps = [],
}: ServerSceneOptions): Scene {
  const { displayName, authKinds } = getServiceDefinition(type);
  let server = createServer();
  let currentAvailability: Availability;

  const setAvailability = (value: Availability) => () => {
    currentAvailability = value;
  };
  const resetServer = () => {
    server = createServer();
  };
  const enterAddress = enterAddressOfHandler((request, response) => {
    if (currentAvailability === 'refusing') {
      request.destroy();
    } else if (currentAvailability === 'answering') {
      getRequestListener(server.app.fetch, { overrideGlobalObjects: false })(request, response).catch(noop);
    }
  });

  return {
    url: `/services/add/${type}`,
    seed: null,
    isLoading: availability === 'hanging',
    setup: [resetServer, setAvailability('answering')],
    steps: [
      enterAddress,
      ...CREDENTIAL_FIELDS[authKinds[0]].map((field) =>
        fillField(`serviceForm.credential.${field}`, server.credentials[field] ?? ''),
      ),
      pressControl('common.save'),
      revealText(['serviceForm.saved', { service: displayName }]),
      setAvailability(availability),
      relaunchApp(url),
      ...steps,
      ...(isReopenedOffline ? [setAvailability('refusing'), relaunchApp(url), revealText('serviceState.offline')] : []),
    ],
  };
}
