import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import type { IconComponent } from '@/ui/components/icon';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

const PRIVACY_TOPICS = [
  { id: 'account', icon: EyeOff },
  { id: 'keys', icon: KeyRound },
  { id: 'thirdParties', icon: Globe },
] as const;

function TopicIcon({ icon }: { icon: IconComponent }): ReactNode {
  return (
    <View style={styles.icon}>
      <IconTile icon={icon} tone="accent" size={40} />
    </View>
  );
}

export function PrivacySummary(): ReactNode {
  const { formatMessage } = useI18n();
  const { crashReporter } = useRuntime().platform;

  return (
    <Section title={formatMessage('privacy.title')}>
      <ListGroup>
        {PRIVACY_TOPICS.map(({ id, icon }) => (
          <ListRow
            key={id}
            leading={<TopicIcon icon={icon} />}
            title={formatMessage(`about.${id}.title`)}
            subtitle={formatMessage(`about.${id}.detail`)}
          />
        ))}
        {crashReporter && (
          <ListRow
            leading={<TopicIcon icon={Bug} />}
            title={formatMessage('privacy.crashReports')}
            subtitle={formatMessage('about.crashReports.detail')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start' },
});
