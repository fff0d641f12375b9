import type { HttpClient } from '../../http/http-client';
import { hasErrorKind, ServiceError } from '../../http/service-error';
import type { ServiceIdentity } from '../../model/service-definition';
import { callMode } from './endpoint';
import { versionSchema } from './schemas';

export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  try {
    await callMode(http, versionSchema, { mode: 'version' });
    return {};
  } catch (error) {
    // The version needs no key, so only a host rule refuses it. With API warnings off, that refusal has no text.
    throw hasErrorKind(error, 'unauthorised')
      ? new ServiceError('forbidden', 'Mode version was refused', { reason: 'hostNotAllowed' })
      : error;
  }
}
