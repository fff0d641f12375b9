import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useServices } from '@/connections/use-services';
import { NoServiceBody } from '@/features/command-centre/no-service-body';
import { TERMINAL_SECTION } from '@/features/command-centre/sections';
import { ServiceSwitcher } from '@/features/command-centre/service-switcher';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { BackButton } from './back-button';
import { TerminalPane } from './terminal-pane';

function NoSshService(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      <ScreenHeader title={formatMessage(TERMINAL_SECTION.titleId)} leading={<BackButton />} />
      <NoServiceBody section={TERMINAL_SECTION} />
    </>
  );
}

/** A shell lives in its web view, so every service that has been opened keeps its pane. */
export function TerminalScreen(): ReactNode {
  const { serviceId } = useLocalSearchParams<{ serviceId?: string }>();
  const services = useServices('remoteShell');
  const selectedId = (services.find(({ id }) => id === serviceId) ?? services[0])?.id;
  const [openedIds, setOpenedIds] = useState<string[]>([]);

  if (selectedId === undefined) {
    return <NoSshService />;
  }
  if (!openedIds.includes(selectedId)) {
    setOpenedIds([...openedIds, selectedId]);
  }

  return (
    <View style={styles.screen}>
      {services.length > 1 && (
        <View style={styles.switcher}>
          <ServiceSwitcher services={services} selectedId={selectedId} />
        </View>
      )}
      <View style={styles.screen}>
        {services
          .filter(({ id }) => openedIds.includes(id))
          .map((service) => (
            <TerminalPane key={service.id} service={service} isSelected={service.id === selectedId} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1 },
  switcher: { paddingHorizontal: theme.screenInset, paddingBottom: theme.spacing.xs },
}));
