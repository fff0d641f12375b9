import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { InactiveRuleList } from './list/inactive-rule-list';
import { RuleList } from './list/rule-list';
import { RoutingIllustration } from './routing-illustration';
import { useRoutingRules } from './use-routing-rules';

export function RoutingRulesScreen(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const [service] = useServices('requestManager');
  const rules = useRoutingRules();
  const isActive = isUnlocked && service !== undefined;
  const hasRules = rules !== undefined && rules.length > 0;
  const addAction = {
    label: formatMessage('routing.add'),
    icon: Plus,
    onPress: () => router.push('/routing-rules/edit'),
  };

  function renderBody(): ReactNode {
    if (!rules) {
      return (
        <ScrollScreen>
          <ListSkeleton leading="none" />
        </ScrollScreen>
      );
    }
    if (!isActive) {
      return <InactiveRuleList rules={rules} cause={isUnlocked ? 'noService' : 'locked'} />;
    }
    if (hasRules) {
      return <RuleList service={service} rules={rules} />;
    }
    return (
      <ScrollScreen>
        <StateMessage
          icon={Split}
          illustration={<RoutingIllustration />}
          title={formatMessage('routing.introduction.title')}
          message={formatMessage('routing.introduction.message')}
          action={addAction}
        />
      </ScrollScreen>
    );
  }

  return (
    <>
      <ScreenHeader
        title={formatMessage('routing.title')}
        trailing={isActive && hasRules && <IconButton {...addAction} />}
      />
      {renderBody()}
    </>
  );
}
