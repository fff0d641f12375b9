import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import type { ServiceIdentity } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { statusSchema } from './schemas';

/** An empty 401 without a challenge or, in older versions, a plain-text 403. */
function isOwnRefusal({ status, headers, text }: HttpResponse): boolean {
  return (
    (status === 401 && text === '' && headers.get('www-authenticate') === null) ||
    (status === 403 && text.trim() === 'Forbidden')
  );
}

/** AdGuard Home has no public API route, so the form of its refusal has to identify it. */
export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  const response = await http.sendRequest({ path: '/control/status', isExpectedResponse: isOwnRefusal });
  if (!isOwnRefusal(response)) {
    parseJson(statusSchema, response);
  }
  return {};
}
