import type { Href } from 'expo-router';

export const PAYWALL_HREF: Href = '/paywall?feature=family';

export function getMemberHref(memberId: string): Href {
  return { pathname: '/family/member', params: { memberId } };
}
