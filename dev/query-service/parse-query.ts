import { normaliseCredentials } from '@media-control/services/model/credentials';
import { CREDENTIAL_FIELDS, type ServiceDefinition } from '@media-control/services/model/service-definition';
import { getServiceDefinition, isServiceType, SERVICE_DEFINITIONS } from '@media-control/services/registry';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { parseAddressInput } from '@/features/services/form/address-input';

import type { NodeConnection } from '../node/node-adapter';
import { UsageError } from './usage-error';

const jsonObjectSchema = z.record(z.string(), z.unknown());

const credentialFieldSchema = z.enum(Object.values(CREDENTIAL_FIELDS).flat());
const credentialsSchema = z.partialRecord(credentialFieldSchema, z.string());

const connectionOptionsSchema = z.looseObject({
  customHeaders: z.record(z.string(), z.string().trim()).optional(),
  // OpenSSL and browsers show a fingerprint in upper case, with separators.
  certificateFingerprint: z
    .string()
    .transform((fingerprint) => fingerprint.replace(/[:\s]/g, '').toLowerCase())
    .pipe(z.hash('sha256', { error: 'Expected a SHA-256 fingerprint of 64 hexadecimal digits' }))
    .optional(),
});

const SECRET_KEYS = [...credentialFieldSchema.options, ...connectionOptionsSchema.keyof().options];

export interface Query {
  definition: ServiceDefinition;
  connection: NodeConnection;
  /** Tried in order when the service is not found at the URL of `connection`. */
  fallbackUrls: string[];
  methodName: string;
  methodOptions: Record<string, unknown>;
}

/** The message omits `json`, which can hold a secret. */
function parseJsonObject(parameterName: string, json: string): Record<string, unknown> {
  const [, jsonObject] = attempt(() => jsonObjectSchema.parse(JSON.parse(json.trim() || '{}')));
  if (!jsonObject) {
    throw new UsageError(`${parameterName} must be a JSON object, such as {"name":"value"}`);
  }
  return jsonObject;
}

function validateSecrets<Output>(schema: z.ZodType<Output>, secrets: unknown): Output {
  const result = schema.safeParse(secrets);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
    throw new UsageError(`SERVICE_CREDENTIALS: ${problems.join('; ')}. Its keys are ${SECRET_KEYS.join(', ')}`);
  }
  return result.data;
}

function parseSecrets(json: string): Omit<NodeConnection, 'url'> {
  const secrets = parseJsonObject('SERVICE_CREDENTIALS', json);
  const { customHeaders, certificateFingerprint, ...credentials } = validateSecrets(connectionOptionsSchema, secrets);
  return {
    customHeaders,
    fingerprint: certificateFingerprint,
    credentials: normaliseCredentials(validateSecrets(credentialsSchema, credentials)),
  };
}

export function parseQuery(commandArguments: string[], secretsJson: string): Query {
  const [type, url, methodName, optionsJson = '', ...extraArguments] = commandArguments;
  if (type === undefined || url === undefined || methodName === undefined || extraArguments.length > 0) {
    throw new UsageError(`Expected the arguments TYPE URL METHOD [JSON]; got ${commandArguments.length} arguments`);
  }
  if (!isServiceType(type)) {
    const types = SERVICE_DEFINITIONS.map((definition) => definition.type);
    throw new UsageError(`TYPE must be one of ${types.join(', ')}; got "${type}"`);
  }
  const definition = getServiceDefinition(type);
  const address = parseAddressInput(url, definition);
  if (!address.isValid) {
    throw new UsageError(
      `URL must be an HTTP or HTTPS address, such as localhost:${definition.defaultPort} (${address.problem})`,
    );
  }

  return {
    definition,
    connection: { url: address.url, proxyCredentials: address.proxyCredentials, ...parseSecrets(secretsJson) },
    fallbackUrls: address.fallbackUrls ?? [],
    methodName,
    methodOptions: parseJsonObject('JSON', optionsJson),
  };
}
