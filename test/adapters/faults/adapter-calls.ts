import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import type { CodeSignIn } from '@media-control/services/model/code-sign-in';
import type { Adapter, AdapterContext, ServiceDefinition } from '@media-control/services/model/service-definition';
import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';
import { invariant } from 'es-toolkit/util/invariant';

import { getAdapterMethods } from '@dev/query-service/adapter-methods';

import type { ExampleFactories } from './example-types';
import { MEDIA_EXAMPLES } from './media-examples';
import { SERVER_EXAMPLES } from './server-examples';

const EXAMPLE_FACTORIES: ExampleFactories = { ...MEDIA_EXAMPLES, ...SERVER_EXAMPLES };

export interface Connection {
  context: AdapterContext;
  adapter: Adapter;
}

/** `signal` ends a stream. */
type PerformCall = (connection: Connection, signal: AbortSignal) => unknown;

export interface AdapterCall {
  /** Such as "downloadClient.pauseDownload". */
  name: string;
  /** Looks up the call's argument on a healthy connection. */
  prepareCall: (connection: Connection) => Promise<PerformCall>;
}

async function createExamples<Name extends CapabilityName>(
  capabilityName: Name,
  capability: Capabilities[Name] | undefined,
) {
  invariant(capability, `The adapter lacks capability ${capabilityName}`);
  const examples: Record<string, object> = await EXAMPLE_FACTORIES[capabilityName](capability);
  return new Map(Object.entries(examples).map(([methodName, options]) => [`${capabilityName}.${methodName}`, options]));
}

/** Leaves out the optional methods that the adapter lacks. */
async function listCapabilityCalls(adapter: Adapter, capabilityName: CapabilityName): Promise<AdapterCall[]> {
  const methods = getAdapterMethods(adapter, [capabilityName]);
  return [...(await createExamples(capabilityName, adapter[capabilityName])).keys()]
    .filter((name) => methods.has(name))
    .map((name) => ({
      name,
      async prepareCall(healthyConnection) {
        const options = (await createExamples(capabilityName, healthyConnection.adapter[capabilityName])).get(name);
        return (connection, signal) =>
          getAdapterMethods(connection.adapter, [capabilityName]).get(name)?.({ ...options, signal });
      },
    }));
}

async function signInWithCode(codeSignIn: CodeSignIn, context: AdapterContext): Promise<unknown> {
  const http = codeSignIn.origin ? context.createPublicHttpClient(codeSignIn.origin) : context.http;
  return (await codeSignIn.startChallenge(http, context.device)).pollToken();
}

function createCall(name: string, performCall: PerformCall): AdapterCall {
  return { name, prepareCall: async () => performCall };
}

/** Lists everything that the app can call on a service. */
export async function listAdapterCalls(definition: ServiceDefinition, adapter: Adapter): Promise<AdapterCall[]> {
  const { codeSignIn } = definition;
  return [
    createCall('probeIdentity', ({ context }) => definition.probeIdentity(context.http)),
    createCall('testConnection', (connection) => connection.adapter.testConnection()),
    ...(codeSignIn ? [createCall('codeSignIn', ({ context }) => signInWithCode(codeSignIn, context))] : []),
    ...(await flatMapAsync(definition.capabilities, (capabilityName) => listCapabilityCalls(adapter, capabilityName))),
  ];
}
