import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

const SCOPE_TOPICS = [
  { id: 'services', icon: Server },
  { id: 'rules', icon: Split },
  { id: 'family', icon: Users },
  { id: 'settings', icon: Settings },
] as const;

/** What sync and backups contain. */
export function ScopeSection(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Section title={formatMessage('sync.scope')}>
      <ListGroup>
        {SCOPE_TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} tone="accent" />}
            title={formatMessage(`sync.scope.${id}.title`)}
            subtitle={formatMessage(`sync.scope.${id}.detail`)}
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('sync.scope.note')}</Footnote>
    </Section>
  );
}
