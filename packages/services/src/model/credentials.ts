import { mapValues } from 'es-toolkit/object/mapValues';

import type { Credentials } from './service-definition';

/** Removes the white space that comes with a pasted value. A password is kept exactly as it was entered. */
export function normaliseCredentials(credentials: Credentials): Credentials {
  return mapValues(credentials, (value, field) => (field === 'password' ? value : value?.trim()));
}
