import type { ReactNode } from 'react';

import type { RoutingRule } from '@/database/schema/routing-rules';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LockedBanner, LockedMessage, NoRequestManagerMessage } from '../routing-messages';
import { describeConditions } from './describe-conditions';
import { RuleMenu } from './rule-menu';

interface InactiveRuleListProps {
  rules: RoutingRule[];
  cause: 'locked' | 'noService';
}

/** The screen's body while no rule can be applied. Stored rules can still be read and deleted. */
export function InactiveRuleList({ rules, cause }: InactiveRuleListProps): ReactNode {
  const i18n = useI18n();

  if (rules.length === 0) {
    return <ScrollScreen>{cause === 'locked' ? <LockedMessage /> : <NoRequestManagerMessage />}</ScrollScreen>;
  }
  return (
    <ScrollScreen>
      {cause === 'locked' ? <LockedBanner /> : <NoRequestManagerMessage layout="card" />}
      <ListGroup>
        {rules.map((rule) => (
          <ListRow
            key={rule.id}
            title={rule.name}
            subtitle={describeConditions(rule, i18n)}
            control={<RuleMenu rule={rule} />}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
