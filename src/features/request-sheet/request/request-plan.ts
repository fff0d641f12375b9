import type {
  CatalogTitleDetail,
  MediaRequest,
  NewRequest,
  RequestPermissions,
  RequestTarget,
} from '@media-control/services/model/request-manager';
import { isTitleRequestable } from '@media-control/services/rules/requestable-title';

import type { RoutingRule } from '@/database/schema/routing-rules';
import { findMatchingRule } from '@/features/routing-rules/match-rules';
import { createTargetChoice, findDefaultTarget, type TargetChoice } from '@/features/routing-rules/target-choice';

import { listSelectedSeasons, type SeasonOption } from '../season-options';
import type { SubmitBlock } from '../submit-footer';

export interface RequestContext {
  serviceId: string;
  title: CatalogTitleDetail;
  permissions: RequestPermissions;
  /** Empty for a user who may not choose a target. */
  targets: RequestTarget[];
  /** Empty on the free tier. */
  rules: RoutingRule[];
  /** Whether the sheet was opened for the 4K copy. */
  is4k: boolean;
}

export interface RequestInput {
  /** Undefined when there is no target to choose. */
  choice?: TargetChoice;
  /** The name of the rule that made `choice`. */
  ruleName?: string;
  excludedSeasonNumbers: number[];
}

interface RequestPlan {
  is4k: boolean;
  seasons: SeasonOption[];
  /** Undefined for a series without a selected season. */
  request?: NewRequest;
  submitBlock?: SubmitBlock;
}

function isPermitted({ permissions, title }: RequestContext, is4k: boolean): boolean {
  return (is4k ? permissions.canRequest4k : permissions.canRequest)[title.mediaType];
}

export function findSubmitBlock(context: RequestContext, is4k: boolean): SubmitBlock | undefined {
  const { title } = context;
  if (!isPermitted(context, is4k)) {
    return 'notPermitted';
  }
  if (title.availability === 'blocklisted') {
    return 'blocklisted';
  }
  return isTitleRequestable(title, { is4k }) ? undefined : 'nothingToRequest';
}

export function listPermittedTargets(context: RequestContext): RequestTarget[] {
  return context.targets.filter(({ is4k }) => isPermitted(context, is4k));
}

/** A rule may upgrade a regular request to 4K, but never downgrades one, nor picks a target that would refuse it. */
export function createInitialInput(context: RequestContext): RequestInput {
  const { serviceId, title, rules, is4k } = context;
  const targets = context.targets.filter((target) => (target.is4k || !is4k) && !findSubmitBlock(context, target.is4k));
  const rule = findMatchingRule(rules, title, { serviceId, targets });
  if (rule) {
    const { serverId, qualityProfileId, name } = rule;
    return { choice: { serverId, qualityProfileId }, ruleName: name, excludedSeasonNumbers: [] };
  }
  const defaultTarget = findDefaultTarget(listPermittedTargets(context), { is4k });
  return { choice: defaultTarget && createTargetChoice(defaultTarget.serverId), excludedSeasonNumbers: [] };
}

/** Derives what the sheet shows and sends. The chosen target decides whether the request is for the 4K copy. */
export function planRequest(context: RequestContext, { choice, excludedSeasonNumbers }: RequestInput): RequestPlan {
  const { mediaType, tmdbId } = context.title;
  const target = context.targets.find(({ serverId }) => serverId === choice?.serverId);
  const is4k = target?.is4k ?? context.is4k;
  const seasons = context.title.seasons.map((season) =>
    is4k ? { ...season, availability: season.availability4k } : season,
  );
  const seasonNumbers = mediaType === 'tv' ? listSelectedSeasons(seasons, excludedSeasonNumbers) : undefined;
  const request: NewRequest = {
    mediaType,
    tmdbId,
    is4k,
    seasons: seasonNumbers,
    ...(target && { serverId: target.serverId, profileId: choice?.qualityProfileId ?? undefined }),
  };
  return {
    is4k,
    seasons,
    request: seasonNumbers?.length === 0 ? undefined : request,
    submitBlock: findSubmitBlock(context, is4k),
  };
}

/** Compares the target of `sentRequest` with the one in the reply. A reply without one means the default. */
export function findTargetMismatch(
  targets: RequestTarget[],
  sentRequest: NewRequest,
  storedRequest: MediaRequest,
): { expected: RequestTarget; actual: RequestTarget | undefined } | undefined {
  const expected = targets.find(({ serverId }) => serverId === sentRequest.serverId);
  const actual =
    storedRequest.serverId === undefined
      ? findDefaultTarget(targets, storedRequest)
      : targets.find(({ serverId }) => serverId === storedRequest.serverId);
  return expected && expected !== actual ? { expected, actual } : undefined;
}
