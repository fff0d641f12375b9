import type { QualityProfile } from '@media-control/services/model/library-manager';
import type { RequestTarget } from '@media-control/services/model/request-manager';

import type { RoutingRule } from '@/database/schema/routing-rules';

export type TargetChoice = Pick<RoutingRule, 'serverId' | 'qualityProfileId'>;

/** A request manager has one default server for regular requests and one for 4K. */
export function findDefaultTarget(targets: RequestTarget[], { is4k }: { is4k: boolean }): RequestTarget | undefined {
  const candidates = targets.filter((target) => target.is4k === is4k);
  return candidates.find(({ isDefault }) => isDefault) ?? candidates[0];
}

/** Leaves the profile to the request manager, which may have one of its own for a title, as Seerr does for anime. */
export function createTargetChoice(serverId: number): TargetChoice {
  return { serverId, qualityProfileId: null };
}

export function findSelectedProfile(target: RequestTarget, choice: TargetChoice): QualityProfile | undefined {
  return target.profiles.find(({ id }) => id === (choice.qualityProfileId ?? target.defaultProfileId));
}
