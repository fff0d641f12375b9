import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useAlertPreferences } from '@/features/alerts/queries';
import { useRoutingRules } from '@/features/routing-rules/use-routing-rules';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

export function FeaturesSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const rules = useRoutingRules();
  const transport = useAlertPreferences()?.transport;
  const proBadge = !isUnlocked && <Badge tone="accent" label={formatMessage('settings.plan.pro')} />;

  return (
    <Section title={formatMessage('settings.features')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Bell} />}
          title={formatMessage('alerts.title')}
          value={transport && formatMessage(`alerts.transport.${transport}`)}
          onPress={() => router.push('/settings/alerts')}
        />
        <ListRow
          leading={<IconTile icon={Split} />}
          title={formatMessage('routing.title')}
          value={isUnlocked && rules ? formatMessage('settings.ruleCount', { count: rules.length }) : undefined}
          trailing={proBadge}
          onPress={() => router.push('/routing-rules')}
        />
        <ListRow
          leading={<IconTile icon={Users} />}
          title={formatMessage('family.title')}
          trailing={proBadge}
          onPress={() => router.push('/family')}
        />
      </ListGroup>
    </Section>
  );
}
