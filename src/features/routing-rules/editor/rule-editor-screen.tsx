import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { requestTargetsQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import type { RoutingRule } from '@/database/schema/routing-rules';
import type { Service } from '@/database/schema/services';
import { ServiceErrorMessage } from '@/features/service-state/service-error-message';
import { useI18n } from '@/i18n/use-i18n';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { resolveRuleTarget } from '../match-rules';
import { LockedMessage, NoRequestManagerMessage } from '../routing-messages';
import { useRoutingRules } from '../use-routing-rules';
import { RuleEditor } from './rule-editor';
import { createRuleInput, NEW_RULE_INPUT } from './rule-form';

/** Edits the rule that the `ruleId` route parameter names, or else a new one. */
export function RuleEditorScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { ruleId } = useLocalSearchParams<{ ruleId?: string }>();

  return (
    <>
      <ScreenHeader title={formatMessage(ruleId === undefined ? 'routing.newRule' : 'routing.editRule')} />
      <EditorBody ruleId={ruleId} />
    </>
  );
}

function EditorBody({ ruleId }: { ruleId: string | undefined }): ReactNode {
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const services = useServices('requestManager');
  const rules = useRoutingRules();
  const rule = rules?.find(({ id }) => id === ruleId);
  const service = services.find(({ id }) => id === rule?.serviceId) ?? services[0];

  if (!isUnlocked || !service) {
    return <ScrollScreen>{isUnlocked ? <NoRequestManagerMessage /> : <LockedMessage />}</ScrollScreen>;
  }
  if (rule) {
    return <StoredRuleEditor service={service} rule={rule} />;
  }
  return (
    rules && <RuleEditor profileId={service.profileId} initialInput={{ ...NEW_RULE_INPUT, serviceId: service.id }} />
  );
}

function StoredRuleEditor({ service, rule }: { service: Service; rule: RoutingRule }): ReactNode {
  const parameters = { mediaType: rule.mediaType };
  const { data: targets, error } = useServiceQuery(requestTargetsQuery, { service, parameters });

  if (!targets) {
    return (
      <ScrollScreen>
        {error ? <ServiceErrorMessage service={service} error={error} /> : <ListSkeleton rowCount={5} leading="none" />}
      </ScrollScreen>
    );
  }
  const { kind } = resolveRuleTarget(rule, { serviceId: service.id, targets });
  const initialInput = { ...createRuleInput(rule, kind), serviceId: service.id };
  return <RuleEditor profileId={rule.profileId} ruleId={rule.id} initialInput={initialInput} />;
}
