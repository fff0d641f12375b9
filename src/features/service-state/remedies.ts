import type { Href } from 'expo-router';

import type { Role } from '@/connections/role';
import type { Service } from '@/database/schema/services';
import { hasManagedAccounts } from '@/features/family/sharing';
import type { FormatMessage } from '@/i18n/catalog';

import type { ErrorDescription, Remedy } from './describe-service-error';

/** The screen on which the user applies `remedy`. */
export function getRemedyHref(remedy: Exclude<Remedy, 'retry' | 'confirmNetwork'>, service: Service): Href {
  switch (remedy) {
    case 'pairAgain':
      return '/scanner';
    case 'openFamilyMode':
      return '/family-mode';
    case 'memberSignIn':
      return { pathname: '/family-mode/sign-in', params: { serviceId: service.id } };
    default:
      return `/services/edit/${service.id}`;
  }
}

/** A member cannot edit a service, so such a remedy becomes signing in or asking the owner. */
export function adaptRemedyToRole(
  description: ErrorDescription,
  role: Role,
  service: Service,
  formatMessage: FormatMessage,
): ErrorDescription {
  const { remedy } = description;
  if (role === 'owner' || remedy === 'retry' || remedy === 'confirmNetwork') {
    return description;
  }
  if (remedy === 'signIn' && !hasManagedAccounts(service)) {
    const title = formatMessage('familyMode.signIn.title', { service: service.name });
    const message = formatMessage('familyMode.signIn.message');
    return { ...description, title, message, tone: 'accent', remedy: 'memberSignIn' };
  }
  return { ...description, message: formatMessage('familyMode.askOwner'), remedy: 'openFamilyMode' };
}
