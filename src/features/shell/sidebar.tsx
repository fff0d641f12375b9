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
import { Scrim } from '@/ui/components/media/scrim';
import { Text } from '@/ui/components/text';
import { useSidebarWidth } from '@/ui/navigation/navigation-metrics';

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
import { useRevealSelection } from './use-reveal-selection';

const FADE_HEIGHT = 64;

export function Sidebar(): ReactNode {
  const { formatMessage } = useI18n();
  const profile = useActiveProfile();
  const services = useServices();
  const role = useRole();
  const router = useRouter();
  const { top, left, bottom } = useSafeAreaInsets();
  const width = useSidebarWidth();
  const selectedDestination = useNavigationState((state) => findSelectedDestination(state.routes));
  const hasPushedScreens = useNavigationState((state) => state.index > 0);
  const { scrollViewRef, viewportRef, selectedItemRef, onScroll } = useRevealSelection(
    selectedDestination?.routeName,
    FADE_HEIGHT,
  );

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
        destination={destination}
        isSelected={destination === selectedDestination}
        onPress={() => openDestination(destination)}
      />
    );
  }

  function renderScrolledItem(destination: Destination): ReactNode {
    return (
      <View key={destination.routeName} ref={destination === selectedDestination ? selectedItemRef : undefined}>
        {renderItem(destination)}
      </View>
    );
  }

  return (
    <View style={[styles.sidebar, { paddingTop: top, paddingLeft: left, paddingBottom: bottom }]}>
      <View style={[styles.content, { width }]}>
        {profile && <ProfileMenu activeProfile={profile} />}
        <View ref={viewportRef} style={styles.viewport}>
          <ScrollView
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            contentContainerStyle={{ paddingBottom: FADE_HEIGHT }}
            onScroll={onScroll}
          >
            <Text role="heading" variant="footnote" color="textSecondary" style={styles.sectionTitle}>
              {formatMessage('shell.entertainment')}
            </Text>
            <TabList>{ENTERTAINMENT_DESTINATIONS.filter(isAvailable).map(renderScrolledItem)}</TabList>
            {role === 'owner' && (
              <View style={styles.laterSection}>
                <Text role="heading" variant="footnote" color="textSecondary" style={styles.sectionTitle}>
                  {formatMessage('command.title')}
                </Text>
                <TabList>{COMMAND_DESTINATIONS.filter(isAvailable).map(renderScrolledItem)}</TabList>
              </View>
            )}
          </ScrollView>
          <Scrim color="surface" extent={FADE_HEIGHT} />
        </View>
        <View style={styles.footer}>
          <TabList>{renderItem(role === 'owner' ? SETTINGS_DESTINATION : FAMILY_MODE_DESTINATION)}</TabList>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sidebar: { backgroundColor: theme.colors.surface },
  content: { flex: 1, padding: theme.spacing.md, paddingBottom: theme.spacing.sm },
  viewport: { flex: 1 },
  footer: { paddingTop: theme.spacing.xs, borderTopWidth: 1, borderTopColor: theme.colors.separator },
  sectionTitle: { paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
  laterSection: { marginTop: theme.spacing.lg },
}));
