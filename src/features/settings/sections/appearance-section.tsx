import { useRouter } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function AppearanceSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <Section title={formatMessage('settings.appearance')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Palette} />}
          title={formatMessage('appearance.settingsRow')}
          onPress={() => router.push('/settings/appearance')}
        />
      </ListGroup>
    </Section>
  );
}
