import type { CatalogTitleDetail, RequestTarget } from '@media-control/services/model/request-manager';

import type { RoutingRule } from '@/database/schema/routing-rules';

import { hasGenre } from './genres';

/** One request manager's servers for one media type. */
export interface TargetList {
  serviceId: string;
  targets: RequestTarget[];
}

export type TargetResolution = { kind: 'found'; target: RequestTarget } | { kind: 'serverMissing' | 'profileMissing' };

export function resolveRuleTarget(rule: RoutingRule, { serviceId, targets }: TargetList): TargetResolution {
  const target = targets.find(({ serverId }) => serverId === rule.serverId);
  if (!target || rule.serviceId !== serviceId) {
    return { kind: 'serverMissing' };
  }
  // An empty profile list means that the server is unreachable, which says nothing about the rule's profile.
  const isProfileMissing =
    rule.qualityProfileId !== null &&
    target.profiles.length > 0 &&
    !target.profiles.some(({ id }) => id === rule.qualityProfileId);
  return isProfileMissing ? { kind: 'profileMissing' } : { kind: 'found', target };
}

/** TMDB marks Cantonese with `cn`, which is not an ISO 639-1 code. */
function getIsoLanguage({ originalLanguage }: CatalogTitleDetail): string | undefined {
  return originalLanguage === 'cn' ? 'zh' : originalLanguage;
}

export function matchesTitle(
  { mediaType, genreId, language, minYear }: RoutingRule,
  title: CatalogTitleDetail,
): boolean {
  return (
    mediaType === title.mediaType &&
    (genreId === null || hasGenre(title, genreId)) &&
    (language === null || language === getIsoLanguage(title)) &&
    (minYear === null || (title.year !== undefined && title.year >= minYear))
  );
}

/** Returns the first of `rules` that matches `title` and whose target is in `targetList`. */
export function findMatchingRule(
  rules: RoutingRule[],
  title: CatalogTitleDetail,
  targetList: TargetList,
): RoutingRule | undefined {
  return rules.find((rule) => matchesTitle(rule, title) && resolveRuleTarget(rule, targetList).kind === 'found');
}
