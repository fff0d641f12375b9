import { useRouter } from 'expo-router';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useRoutingRules } from '@/features/routing-rules/use-routing-rules';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

export function RequestsSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);
  const rules = useRoutingRules();

  return (
    <Section title={formatMessage('shell.requests')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Split} />}
          title={formatMessage('routing.title')}
          value={isUnlocked && rules ? formatMessage('settings.ruleCount', { count: rules.length }) : undefined}
          trailing={!isUnlocked && <Badge tone="accent" label={formatMessage('settings.plan.pro')} />}
          onPress={() => router.push('/routing-rules')}
        />
      </ListGroup>
    </Section>
  );
}
