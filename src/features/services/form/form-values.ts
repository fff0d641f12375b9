import { normaliseCredentials } from '@media-control/services/model/credentials';
import { CREDENTIAL_FIELDS } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';
import { pick } from 'es-toolkit/object/pick';

import { ROUTES } from '@/connections/routing/connection-state';
import type { ProxySecrets, ServiceSecrets } from '@/connections/service-secrets';
import type { Service, ServiceAddress } from '@/database/schema/services';

import type { ConnectionSettings } from '../connection-test/connection-settings';
import { parseAddressInput } from './address-input';
import type { ServiceFormValues } from './form-schema';

const EMPTY_CREDENTIALS: ServiceFormValues['credentials'] = {
  apiKey: '',
  apiSecret: '',
  tokenId: '',
  tokenSecret: '',
  oneTimeCode: '',
  token: '',
  username: '',
  password: '',
};

function createAddressValues(address?: ServiceAddress): ServiceFormValues['local'] {
  return {
    input: address?.url ?? '',
    savedUrl: address?.url,
    pin: address?.fingerprint ? { origin: new URL(address.url).origin, fingerprint: address.fingerprint } : null,
  };
}

export function createEmptyFormValues(type: ServiceType): ServiceFormValues {
  const { displayName, authKinds, fixedUrl = '' } = getServiceDefinition(type);
  return {
    name: displayName,
    local: createAddressValues(),
    remote: createAddressValues({ url: fixedUrl }),
    authKind: authKinds[0],
    credentials: EMPTY_CREDENTIALS,
    allowsSelfSigned: false,
    proxy: { username: '', password: '', headers: [] },
  };
}

export function createSavedFormValues(
  { name, addresses, authKind }: Service,
  secrets: ServiceSecrets,
): ServiceFormValues {
  const headers = Object.entries(secrets.customHeaders ?? {}).map(([name, value]) => ({ name, value }));
  return {
    name,
    local: createAddressValues(addresses.local),
    remote: createAddressValues(addresses.remote),
    authKind,
    credentials: { ...EMPTY_CREDENTIALS, ...secrets.credentials },
    allowsSelfSigned: ROUTES.some((route) => addresses[route]?.fingerprint !== undefined),
    proxy: { username: '', password: '', ...secrets.proxyCredentials, headers },
  };
}

export function readProxySecrets(proxy: ServiceFormValues['proxy']): ProxySecrets {
  const headers = proxy.headers.filter(({ name }) => name.trim() !== '');
  const username = proxy.username.trim();
  return {
    customHeaders: Object.fromEntries(headers.map(({ name, value }) => [name.trim(), value.trim()])),
    proxyCredentials: username === '' ? undefined : { username, password: proxy.password },
  };
}

function readSecrets({ authKind, credentials, proxy }: ServiceFormValues): ServiceSecrets {
  return {
    credentials: normaliseCredentials(pick(credentials, CREDENTIAL_FIELDS[authKind])),
    ...readProxySecrets(proxy),
  };
}

/** Omits an address that is empty or invalid, and a pin that was approved for another origin. */
export function readConnectionSettings(type: ServiceType, values: ServiceFormValues): ConnectionSettings {
  const addresses: ConnectionSettings['addresses'] = {};
  const secrets = readSecrets(values);

  for (const route of ROUTES) {
    const { input, savedUrl, pin } = values[route];
    const result = parseAddressInput(input, getServiceDefinition(type));
    if (result.isValid) {
      const { url, fallbackUrls } = input === savedUrl ? { url: savedUrl, fallbackUrls: [] } : result;
      const fingerprint = pin?.origin === new URL(url).origin ? pin.fingerprint : undefined;
      addresses[route] = { url, fallbackUrls, fingerprint };
      secrets.proxyCredentials = result.proxyCredentials ?? secrets.proxyCredentials;
    }
  }
  return { type, addresses, authKind: values.authKind, secrets };
}
