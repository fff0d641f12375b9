import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/connections/runtime-context';
import { AppIconImage } from '@/features/appearance/app-icon-image';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { CreditsSection } from './credits-section';

const PRIVACY_TOPICS = [
  { id: 'account', icon: EyeOff },
  { id: 'keys', icon: KeyRound },
  { id: 'thirdParties', icon: Globe },
] as const;

export function AboutScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { appIcons, appVersion, crashReporter } = useRuntime().platform;

  return (
    <>
      <ScreenHeader title={formatMessage('about.title')} />
      <ScrollScreen>
        <View style={styles.identity}>
          <AppIconImage name={appIcons.getIconName()} size={72} />
          <Text variant="title" style={styles.name}>
            {formatMessage('shell.appName')}
          </Text>
          <Text selectable color="textSecondary">
            {formatMessage('settings.version', { version: appVersion })}
          </Text>
        </View>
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
        <CreditsSection />
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  identity: { alignItems: 'center', paddingVertical: theme.spacing.md },
  name: { marginTop: theme.spacing.md },
}));
