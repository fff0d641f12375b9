import type { AuthKind } from '@media-control/services/model/service-definition';

/** Returns the way to sign in that a fake service's `credentials` belong to. */
export function getAuthKind(credentials: Record<string, string>): AuthKind {
  if ('password' in credentials) {
    return 'password';
  }
  return 'apiKey' in credentials ? 'apiKey' : 'none';
}
