import { useRouter } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/connections/use-active-profile';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function BackupSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const hasProfile = useActiveProfile() !== undefined;

  return (
    <Section title={formatMessage('backup.section')}>
      <ListGroup>
        {hasProfile && (
          <ListRow
            leading={<IconTile icon={Share} />}
            title={formatMessage('backup.export')}
            subtitle={formatMessage('backup.export.detail')}
            onPress={() => router.push('/sync/export')}
          />
        )}
        <ListRow
          leading={<IconTile icon={RotateCcw} />}
          title={formatMessage('backup.restore')}
          subtitle={formatMessage('backup.restore.detail')}
          onPress={() => router.push('/sync/restore')}
        />
      </ListGroup>
    </Section>
  );
}
