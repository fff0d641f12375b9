import type {
  CatalogSeason,
  CatalogTitleDetail,
  RequestPermissions,
  RequestTarget,
} from '@media-control/services/model/request-manager';

import type { RoutingRule } from '@/database/schema/routing-rules';

import { createCatalogRecord } from './title-records';

export function createCatalogTitle(overrides: Partial<CatalogTitleDetail> = {}): CatalogTitleDetail {
  return createCatalogRecord(overrides).title;
}

export function createCatalogSeason(overrides: Partial<CatalogSeason> = {}): CatalogSeason {
  return {
    seasonNumber: 1,
    episodeCount: 8,
    availability: 'notRequested',
    availability4k: 'notRequested',
    ...overrides,
  };
}

/** An admin's permissions. */
export function createRequestPermissions(overrides: Partial<RequestPermissions> = {}): RequestPermissions {
  return {
    userId: '1',
    canRequest: { movie: true, tv: true },
    canRequest4k: { movie: true, tv: true },
    canSelectTarget: true,
    canManageRequests: true,
    ...overrides,
  };
}

export function createRequestTarget(overrides: Partial<RequestTarget> = {}): RequestTarget {
  return {
    serverId: 0,
    name: 'Radarr',
    is4k: false,
    isDefault: true,
    profiles: [{ id: 4, name: 'HD-1080p' }],
    ...overrides,
  };
}

/** A rule that sends every film to server 0. */
export function createRoutingRule(overrides: Partial<RoutingRule> = {}): RoutingRule {
  const name = overrides.name ?? 'Rule';
  return {
    id: name,
    profileId: 'profile',
    position: 0,
    name,
    mediaType: 'movie',
    genreId: null,
    language: null,
    minYear: null,
    serviceId: 'seerr',
    serverId: 0,
    qualityProfileId: null,
    ...overrides,
  };
}
