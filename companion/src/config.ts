import { networkInterfaces } from 'node:os';

import { z } from '@media-control/tree-shaken/zod';
import { omitBy } from 'es-toolkit/object/omitBy';
import { trimEnd } from 'es-toolkit/string/trimEnd';

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|veth|virbr|podman|cni)/;

const environmentSchema = z.object({
  COMPANION_URL: z.url({ protocol: /^https?$/ }).optional(),
  COMPANION_HOST: z.string().default('0.0.0.0'),
  COMPANION_PORT: z.coerce.number().int().min(0).max(65_535).default(9470),
  COMPANION_WEBHOOK_PORT: z.coerce.number().int().min(0).max(65_535).default(9471),
  COMPANION_TLS: z.enum(['self-signed', 'proxy']).default('self-signed'),
  COMPANION_SERVICE_HOST: z.union([z.hostname(), z.ipv6()]).optional(),
  COMPANION_DATABASE: z.string().default('data/companion.sqlite'),
  COMPANION_UPDATE_VERIFY_SEC: z.coerce.number().nonnegative().default(10),
  COMPANION_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DOCKER_HOST: z
    .string()
    .regex(/^(unix|tcp):\/\/.+/, 'Expected unix://<path> or tcp://<host>:<port>')
    .default('unix:///var/run/docker.sock'),
});

export type Environment = Record<string, string | undefined>;

/** `proxy` serves plain HTTP and trusts the X-Forwarded-For header. */
export type TlsMode = z.infer<typeof environmentSchema>['COMPANION_TLS'];

export interface Config {
  /** The base URL at which a phone reaches the companion. */
  publicUrl: string;
  listenHost: string;
  listenPort: number;
  /** The plain HTTP port for webhooks. It is not opened when a reverse proxy provides `webhookUrl`. */
  webhookPort: number;
  webhookUrl?: string;
  tlsMode: TlsMode;
  /** The host at which a phone reaches the ports that containers publish. */
  serviceHost: string;
  databasePath: string;
  /** How long an updated container must keep running before the old one is deleted. */
  verificationDurationMs: number;
  logLevel: string;
  dockerHost: string;
}

function findLanAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export function readConfig(environment: Environment): Config {
  // Compose passes a variable that is not set as an empty string.
  const result = environmentSchema.safeParse(omitBy(environment, (value) => value === ''));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  if (variables.COMPANION_TLS === 'proxy' && variables.COMPANION_URL === undefined) {
    throw new Error('COMPANION_URL is required with COMPANION_TLS=proxy');
  }
  const url = new URL(
    variables.COMPANION_URL ?? `https://${findLanAddress() ?? '127.0.0.1'}:${variables.COMPANION_PORT}`,
  );
  if (variables.COMPANION_TLS === 'self-signed' && url.protocol !== 'https:') {
    throw new Error(`COMPANION_URL must use https with COMPANION_TLS=self-signed; got ${url.origin}`);
  }

  const publicUrl = url.origin + trimEnd(url.pathname, '/');
  return {
    publicUrl,
    listenHost: variables.COMPANION_HOST,
    listenPort: variables.COMPANION_PORT,
    webhookPort: variables.COMPANION_WEBHOOK_PORT,
    webhookUrl: variables.COMPANION_TLS === 'proxy' ? publicUrl : undefined,
    tlsMode: variables.COMPANION_TLS,
    serviceHost: variables.COMPANION_SERVICE_HOST ?? url.hostname,
    databasePath: variables.COMPANION_DATABASE,
    verificationDurationMs: variables.COMPANION_UPDATE_VERIFY_SEC * 1_000,
    logLevel: variables.COMPANION_LOG_LEVEL,
    dockerHost: variables.DOCKER_HOST,
  };
}
