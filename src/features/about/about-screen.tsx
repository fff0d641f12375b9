import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/connections/runtime-context';
import { AppIconImage } from '@/features/appearance/app-icon-image';
import { useI18n } from '@/i18n/use-i18n';
import { Columns } from '@/ui/components/layout/columns';
import { Text } from '@/ui/components/text';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { CreditsSection } from './credits-section';
import { PrivacySummary } from './privacy-summary';

export function AboutScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { appIcons, appVersion } = useRuntime().platform;

  return (
    <>
      <ScreenHeader title={formatMessage('about.title')} />
      <ScrollScreen width="full">
        <View style={styles.identity}>
          <AppIconImage name={appIcons.getIconName()} size={72} />
          <Text variant="title" style={styles.name}>
            {formatMessage('shell.appName')}
          </Text>
          <Text selectable color="textSecondary">
            {formatMessage('settings.version', { version: appVersion })}
          </Text>
        </View>
        <Columns primary={<PrivacySummary />} secondary={<CreditsSection />} />
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  identity: { alignItems: 'center', paddingVertical: theme.spacing.md },
  name: { marginTop: theme.spacing.md },
}));
