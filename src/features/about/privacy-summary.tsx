import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

const PRIVACY_TOPICS = [
  { id: 'account', icon: EyeOff },
  { id: 'keys', icon: KeyRound },
  { id: 'thirdParties', icon: Globe },
] as const;

export function PrivacySummary(): ReactNode {
  const { formatMessage } = useI18n();
  const { crashReporter } = useRuntime().platform;

  return (
    <Section title={formatMessage('privacy.title')}>
      <ListGroup>
        {PRIVACY_TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} tone="accent" size={40} />}
            title={formatMessage(`about.${id}.title`)}
            subtitle={formatMessage(`about.${id}.detail`)}
          />
        ))}
        {crashReporter && (
          <ListRow
            leading={<IconTile icon={Bug} tone="accent" size={40} />}
            title={formatMessage('privacy.crashReports')}
            subtitle={formatMessage('about.crashReports.detail')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
