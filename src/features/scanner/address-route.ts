import { isPrivateUrl } from '@media-control/services/http/service-url';

import type { Route } from '@/database/schema/services';

/** The companion reports one address for each service, without saying from where it can be reached. */
export function getRouteForUrl(url: string): Route {
  return isPrivateUrl(url) ? 'local' : 'remote';
}
