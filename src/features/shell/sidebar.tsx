import { useRouter } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useActiveProfile } from '@/connections/use-active-profile';
import { useRole } from '@/connections/use-role';
import { hasCapability, useServices } from '@/connections/use-services';
import { ProfileMenu } from '@/features/profiles/profile-menu';
import { useI18n } from '@/i18n/use-i18n';
import { TabList } from '@/ui/components/controls/tab-list';
import { Text } from '@/ui/components/text';
import { SIDEBAR_WIDTH } from '@/ui/navigation/navigation-metrics';

import {
  COMMAND_DESTINATIONS,
  type Destination,
  ENTERTAINMENT_DESTINATIONS,
  FAMILY_MODE_DESTINATION,
  findSelectedDestination,
  SETTINGS_DESTINATION,
} from './destinations';
import { canOpenPath } from './route-access';
import { SidebarItem } from './sidebar-item';

export function Sidebar(): ReactNode {
  const { formatMessage } = useI18n();
  const profile = useActiveProfile();
  const services = useServices();
  const role = useRole();
  const router = useRouter();
  const { top, left, bottom } = useSafeAreaInsets();
  const selectedDestination = useNavigationState((state) => findSelectedDestination(state.routes));
  const hasPushedScreens = useNavigationState((state) => state.index > 0);

  function openDestination({ href }: Destination): void {
    if (hasPushedScreens) {
      router.dismissAll();
    }
    router.navigate(href);
  }

  function isAvailable({ capability, href }: Destination): boolean {
    const hasService = capability === undefined || services.some((service) => hasCapability(service, capability));
    return hasService && canOpenPath(role, href);
  }

  function renderItem(destination: Destination): ReactNode {
    return (
      <SidebarItem
        key={destination.routeName}
        destination={destination}
        isSelected={destination === selectedDestination}
        onPress={() => openDestination(destination)}
      />
    );
  }

  return (
    <View style={[styles.sidebar, { paddingTop: top, paddingLeft: left, paddingBottom: bottom }]}>
      <View style={styles.content}>
        {profile && <ProfileMenu activeProfile={profile} />}
        <ScrollView alwaysBounceVertical={false}>
          <Text role="heading" variant="footnote" color="textSecondary" style={styles.sectionTitle}>
            {formatMessage('shell.entertainment')}
          </Text>
          <TabList>{ENTERTAINMENT_DESTINATIONS.filter(isAvailable).map(renderItem)}</TabList>
          {role === 'owner' && (
            <View style={styles.laterSection}>
              <Text role="heading" variant="footnote" color="textSecondary" style={styles.sectionTitle}>
                {formatMessage('command.title')}
              </Text>
              <TabList>{COMMAND_DESTINATIONS.filter(isAvailable).map(renderItem)}</TabList>
            </View>
          )}
        </ScrollView>
        <TabList>{renderItem(role === 'owner' ? SETTINGS_DESTINATION : FAMILY_MODE_DESTINATION)}</TabList>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: { backgroundColor: theme.colors.surface },
  content: { flex: 1, width: SIDEBAR_WIDTH, padding: theme.spacing.md },
  sectionTitle: { paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
  laterSection: { marginTop: theme.spacing.lg },
}));
