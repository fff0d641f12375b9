import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import type { CodeSignIn } from '@media-control/services/model/code-sign-in';
import type { AdapterContext, ServiceDefinition } from '@media-control/services/model/service-definition';
import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';
import { invariant } from 'es-toolkit/util/invariant';

import { getAdapterMethods } from '@dev/query-service/adapter-methods';

import { type ClientCall, createCall } from './client-call';
import type { ExampleFactories } from './example-types';
import { MEDIA_EXAMPLES } from './media-examples';
import { SERVER_EXAMPLES } from './server-examples';

const EXAMPLE_FACTORIES: ExampleFactories = { ...MEDIA_EXAMPLES, ...SERVER_EXAMPLES };

async function createExamples<Name extends CapabilityName>(
  capabilityName: Name,
  capability: Capabilities[Name] | undefined,
) {
  invariant(capability, `The adapter lacks capability ${capabilityName}`);
  const examples: Record<string, object> = await EXAMPLE_FACTORIES[capabilityName](capability);
  return new Map(Object.entries(examples).map(([methodName, options]) => [`${capabilityName}.${methodName}`, options]));
}

/** Leaves out the optional methods that the adapter lacks. */
async function listCapabilityCalls(
  definition: ServiceDefinition,
  healthyContext: AdapterContext,
  capabilityName: CapabilityName,
): Promise<ClientCall[]> {
  const getMethod = (context: AdapterContext, name: string) =>
    getAdapterMethods(definition.createAdapter(context), [capabilityName]).get(name);
  const fetchExamples = (context: AdapterContext) =>
    createExamples(capabilityName, definition.createAdapter(context)[capabilityName]);

  const examples = await fetchExamples(healthyContext);
  return [...examples.keys()]
    .filter((name) => getMethod(healthyContext, name) !== undefined)
    .map((name) => ({
      name,
      async prepareCall(preparationContext) {
        const options = (await fetchExamples(preparationContext)).get(name);
        return (context, signal) => getMethod(context, name)?.({ ...options, signal });
      },
    }));
}

async function signInWithCode(codeSignIn: CodeSignIn, context: AdapterContext): Promise<unknown> {
  const http = codeSignIn.origin ? context.createPublicHttpClient(codeSignIn.origin) : context.http;
  return (await codeSignIn.startChallenge(http, context.device)).pollToken();
}

/** Lists everything that the app can call on a service. */
export async function listAdapterCalls(
  definition: ServiceDefinition,
  healthyContext: AdapterContext,
): Promise<ClientCall[]> {
  const { codeSignIn, capabilities } = definition;
  return [
    createCall('probeIdentity', ({ http }) => definition.probeIdentity(http)),
    createCall('testConnection', (context) => definition.createAdapter(context).testConnection()),
    ...(codeSignIn ? [createCall('codeSignIn', (context) => signInWithCode(codeSignIn, context))] : []),
    ...(await flatMapAsync(capabilities, (name) => listCapabilityCalls(definition, healthyContext, name))),
  ];
}
