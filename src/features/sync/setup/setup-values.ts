import { parseServiceUrl, type ServiceUrlResult } from '@media-control/services/http/service-url';
import { z } from '@media-control/tree-shaken/zod';
import { invariant } from 'es-toolkit/util/invariant';

import type { FormatMessage } from '@/i18n/catalog';

import type { SyncBackend } from '../engine/sync-configuration';
import { createPassphraseSchema, type PassphraseValues } from '../passphrase/passphrase-rules';
import type { SyncStatus } from '../queries';

const serverSchema = z.object({
  /** Null selects WebDAV. */
  companionId: z.string().nullable(),
  address: z.string(),
  username: z.string(),
  password: z.string(),
  /** The certificate that the user has approved, and the address for which they did. */
  pin: z.object({ url: z.string(), fingerprint: z.string().optional() }).optional(),
});

export type SetupValues = z.infer<typeof serverSchema> & PassphraseValues;

function parseAddress(address: string): ServiceUrlResult {
  return parseServiceUrl(address, { pathSegments: [] });
}

export function createSetupSchema(formatMessage: FormatMessage): z.ZodType<SetupValues, SetupValues> {
  return serverSchema
    .superRefine(({ companionId, address }, context) => {
      const result = parseAddress(address);
      if (companionId === null && !result.isValid) {
        const problem = address.trim() === '' ? 'required' : result.problem;
        context.addIssue({ code: 'custom', path: ['address'], message: formatMessage(`serviceValidation.${problem}`) });
      }
    })
    .and(createPassphraseSchema(formatMessage));
}

export function getInitialValues({ backend, companions }: SyncStatus): SetupValues {
  const emptyValues = { address: '', username: '', password: '', passphrase: '', confirmation: '' };
  if (backend?.type === 'webdav') {
    const { address, username, password } = backend;
    return { ...emptyValues, companionId: null, address: address.url, username, password, pin: address };
  }
  const companion = companions.find(({ id }) => id === backend?.serviceId) ?? companions[0];
  return { ...emptyValues, companionId: companion?.id ?? null };
}

/** Requires validated values. */
export function createBackend({ companionId, address, username, password, pin }: SetupValues): SyncBackend {
  if (companionId !== null) {
    return { type: 'companion', serviceId: companionId };
  }
  const result = parseAddress(address);
  invariant(result.isValid, 'address is not a valid URL');
  const { url, proxyCredentials: credentialsInUrl } = result;
  const isPinned = pin !== undefined && new URL(pin.url).origin === new URL(url).origin;
  return {
    type: 'webdav',
    address: { url, fingerprint: isPinned ? pin.fingerprint : undefined },
    ...(credentialsInUrl && username === '' ? credentialsInUrl : { username: username.trim(), password }),
  };
}
