import type { CatalogTitleDetail } from '@media-control/services/model/request-manager';

import type { RoutingRule } from '@/database/schema/routing-rules';
import { matchesTitle, resolveRuleTarget } from '@/features/routing-rules/match-rules';

import { findSubmitBlock, type RequestContext } from './request-plan';

/** What one request manager has answered so far. */
export interface ManagerState {
  serviceId: string;
  title?: CatalogTitleDetail;
  /** Undefined until every read has succeeded. */
  context?: RequestContext;
}

function isRuleApplicable(rule: RoutingRule, context: RequestContext): boolean {
  // A target for the same copy counts even if it would refuse, so that a second manager does not get a duplicate.
  const targets = context.targets.filter(
    ({ is4k }) => is4k === context.is4k || (is4k && !findSubmitBlock(context, is4k)),
  );
  return resolveRuleTarget(rule, { serviceId: context.serviceId, targets }).kind === 'found';
}

/**
 * Returns the manager of the first matching rule. Without one, it returns a manager on which the user may request,
 * preferably one with a request for the title, because only that one knows which seasons are left. A manager without
 * a `context` is not skipped, so that an outage never sends a request elsewhere unless the user chooses so.
 */
export function selectInitialManager<Manager extends ManagerState>(
  managers: Manager[],
  { rules, is4k }: Pick<RequestContext, 'rules' | 'is4k'>,
): Manager | undefined {
  const title = managers.find((manager) => manager.title)?.title;
  const [ruleManager] = rules
    .filter((rule) => title && matchesTitle(rule, title))
    .flatMap((rule) =>
      managers.filter(
        ({ serviceId, context }) => serviceId === rule.serviceId && (!context || isRuleApplicable(rule, context)),
      ),
    );
  const permittedManagers = managers.filter(
    ({ context }) => !context || findSubmitBlock(context, is4k) !== 'notPermitted',
  );
  const managerWithRequest = permittedManagers.find((manager) =>
    manager.title?.requests.some((request) => request.is4k === is4k && request.status !== 'declined'),
  );
  return ruleManager ?? managerWithRequest ?? permittedManagers[0] ?? managers[0];
}
