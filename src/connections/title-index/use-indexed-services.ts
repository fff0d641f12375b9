import type { Service } from '@/database/schema/services';

import { useServices } from '../use-services';

/** The services whose titles are in the index: the media servers, then the library managers. */
export function useIndexedServices(): Service[] {
  return [...useServices('mediaServer'), ...useServices('libraryManager')];
}
