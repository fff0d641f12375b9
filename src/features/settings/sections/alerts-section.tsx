import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { useAlertPreferences } from '@/features/alerts/queries';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function AlertsSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const transport = useAlertPreferences()?.transport;

  return (
    <Section title={formatMessage('alerts.section')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Bell} />}
          title={formatMessage('alerts.title')}
          value={transport && formatMessage(`alerts.transport.${transport}`)}
          onPress={() => router.push('/settings/alerts')}
        />
      </ListGroup>
    </Section>
  );
}
