import { getHostName } from '@media-control/services/http/service-url';
import type { AuthKind } from '@media-control/services/model/service-definition';
import { getServiceDefinition } from '@media-control/services/registry';
import { z } from '@media-control/tree-shaken/zod';

import { ROUTES } from '@/connections/routing/connection-state';
import type { ServiceSecrets } from '@/connections/service-secrets';
import type { Route, Service } from '@/database/schema/services';
import type { FormatMessage } from '@/i18n/catalog';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { MAX_NAME_LENGTH } from '../form/form-schema';

const MAX_PORT = 65_535;
/** The formats that ssh2 reads. */
const PRIVATE_KEY_PATTERN =
  /^(-----BEGIN (OPENSSH|RSA|EC) PRIVATE KEY-----[\s\S]+-----END \2 PRIVATE KEY-----$|PuTTY-User-Key-File-)/;

const { authKinds, defaultPort } = getServiceDefinition('ssh');
const hostSchema = z.union([z.literal(''), z.ipv4(), z.ipv6(), z.hostname().regex(/[a-z][^.]*\.?$/i)]);

export interface SshFormValues extends Record<Route, string> {
  name: string;
  port: string;
  username: string;
  authKind: AuthKind;
  password: string;
  /** `publicKey` is known only for a key that the app generated. */
  keyPair: { privateKey: string; publicKey?: string } | null;
  passphrase: string;
}

export function isPrivateKey(text: string): boolean {
  return PRIVATE_KEY_PATTERN.test(text);
}

function isPort(text: string): boolean {
  return /^[1-9]\d*$/.test(text) && Number(text) <= MAX_PORT;
}

/** A host may carry its own port, as one behind a port forward does. An IPv6 address then needs brackets. */
function splitHostInput(input: string): { host: string; port?: string } {
  const [, host = input, port] = /^\[(.+)\](?::(.*))?$/.exec(input) ?? /^([^:]+):([^:]*)$/.exec(input) ?? [];
  return { host, port };
}

function isHostInput(input: string): boolean {
  const { host, port } = splitHostInput(input);
  return hostSchema.safeParse(host).success && (port === undefined || isPort(port));
}

function formatHostInput(url: string, sharedPort: string): string {
  return new URL(url).port === sharedPort ? getHostName(url) : new URL(url).host;
}

export function createSshFormSchema(formatMessage: FormatMessage): z.ZodType<SshFormValues, SshFormValues> {
  const requiredMessage = formatMessage('serviceValidation.required');
  const host = z.string().trim().refine(isHostInput, formatMessage('sshForm.invalidHost'));

  return z
    .object({
      name: z.string().trim().min(1, requiredMessage).max(MAX_NAME_LENGTH, formatMessage('serviceValidation.tooLong')),
      local: host,
      remote: host,
      port: z.string().trim().refine(isPort, formatMessage('sshForm.invalidPort')),
      username: z.string().trim().min(1, requiredMessage),
      authKind: z.enum(authKinds),
      password: z.string(),
      keyPair: z.object({ privateKey: z.string(), publicKey: z.string().optional() }).nullable(),
      passphrase: z.string(),
    })
    .refine(({ local, remote }) => local !== '' || remote !== '', {
      path: ['local'],
      error: formatMessage('serviceValidation.noAddress'),
    })
    .refine(({ authKind, password }) => authKind !== 'password' || password !== '', {
      path: ['password'],
      error: requiredMessage,
    })
    .refine(({ authKind, keyPair }) => authKind !== 'sshKey' || keyPair !== null, {
      path: ['keyPair'],
      error: formatMessage('sshForm.key.required'),
    });
}

export function createSshFormValues(
  service?: Pick<Service, 'name' | 'addresses' | 'authKind'>,
  secrets?: ServiceSecrets,
): SshFormValues {
  const { local, remote } = service?.addresses ?? {};
  const firstAddress = local ?? remote;
  const port = firstAddress ? new URL(firstAddress.url).port : String(defaultPort);
  const sshKey = secrets?.sshKey;

  return {
    name: service?.name ?? '',
    local: local ? formatHostInput(local.url, port) : '',
    remote: remote ? formatHostInput(remote.url, port) : '',
    port,
    username: secrets?.credentials.username ?? '',
    authKind: service?.authKind ?? authKinds[0],
    password: secrets?.credentials.password ?? '',
    keyPair: sshKey ? { privateKey: sshKey.privateKey, publicKey: sshKey.publicKey } : null,
    passphrase: sshKey?.passphrase ?? '',
  };
}

/** Keeps only the secrets of the chosen way to sign in. */
function readSecrets(values: SshFormValues): ServiceSecrets {
  const { authKind, password, keyPair, passphrase } = values;
  const username = values.username.trim();
  if (authKind === 'sshKey' && keyPair) {
    return { credentials: { username }, sshKey: { ...keyPair, passphrase: passphrase || undefined } };
  }
  return { credentials: authKind === 'password' ? { username, password } : { username } };
}

export function readSshSettings(values: SshFormValues): ConnectionSettings {
  const addresses: ConnectionSettings['addresses'] = {};
  for (const route of ROUTES) {
    const { host, port = values.port.trim() } = splitHostInput(values[route].trim());
    if (host !== '') {
      addresses[route] = { url: host.includes(':') ? `ssh://[${host}]:${port}` : `ssh://${host}:${port}` };
    }
  }
  return { type: 'ssh', addresses, authKind: values.authKind, secrets: readSecrets(values) };
}
