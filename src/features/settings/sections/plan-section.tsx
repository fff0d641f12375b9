import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function PlanSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const entitlement = useRuntimeState((state) => state.entitlement);

  return (
    <Section title={formatMessage('settings.plan')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Sparkles} tone="accent" />}
          title={formatMessage(`settings.plan.${entitlement.tier}`)}
          subtitle={formatMessage(
            entitlement.tier === 'pro' ? `paywall.${entitlement.source}.status` : 'settings.plan.free.detail',
          )}
          onPress={() => router.push('/paywall')}
        />
      </ListGroup>
    </Section>
  );
}
