import { useRouter } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { canUsePaidFeatures } from '@/connections/entitlement';
import { useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Badge } from '@/ui/components/status/badge';
import { IconTile } from '@/ui/components/status/icon-tile';

export function FamilySection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isUnlocked = useRuntimeState(canUsePaidFeatures);

  return (
    <Section title={formatMessage('family.title')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Users} />}
          title={formatMessage('family.settingsRow')}
          trailing={!isUnlocked && <Badge tone="accent" label={formatMessage('settings.plan.pro')} />}
          onPress={() => router.push('/family')}
        />
      </ListGroup>
    </Section>
  );
}
