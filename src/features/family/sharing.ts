import { getServiceDefinition } from '@media-control/services/registry';

import { isSampleService } from '@/connections/sample-profile';
import type { Service } from '@/database/schema/services';

/** Only media servers and request managers have users with restricted rights. */
export function isShareable({ type }: Pick<Service, 'type'>): boolean {
  const { capabilities } = getServiceDefinition(type);
  return capabilities.includes('mediaServer') || capabilities.includes('requestManager');
}

/** Whether the app creates and deletes the members' accounts. On any other shared service, members sign in. */
export function hasManagedAccounts({ type }: Pick<Service, 'type'>): boolean {
  return getServiceDefinition(type).capabilities.includes('memberAccounts');
}

/** A sample service has no address to sign in at. */
export function canMemberSignIn(service: Service): boolean {
  return !hasManagedAccounts(service) && !isSampleService(service);
}
