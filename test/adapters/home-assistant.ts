import { homeAssistantDefinition } from '@media-control/services/adapters/home-assistant/definition';
import { invariant } from 'es-toolkit/util/invariant';

import { createFakeHomeAssistant, type FakeHome } from '@test/fakes/fake-home-assistant';

import { connectFakeServer, type ConnectionOptions } from './connect-fake-server';

export function connectHomeAssistant(home?: Partial<FakeHome>, options?: ConnectionOptions) {
  const server = createFakeHomeAssistant(home);
  const { adapter, http } = connectFakeServer(homeAssistantDefinition, server, options);
  invariant(adapter.smartHome, 'The adapter lacks the smartHome capability');
  return { server, adapter, http, smartHome: adapter.smartHome };
}
