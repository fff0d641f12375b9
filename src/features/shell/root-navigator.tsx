import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useRole } from '@/connections/use-role';
import { useSettings } from '@/connections/use-settings';
import { COMMAND_SECTIONS } from '@/features/command-centre/sections';
import { COLLECTIONS } from '@/features/library/collections';

import { SidebarLayout } from './sidebar-layout';
import { StackNavigator } from './stack-navigator';
import { useScreenOptions } from './use-screen-options';

/** Lists every top-level route. One that is missing here is pushed, and opens even before a profile exists. */
export function RootNavigator(): ReactNode {
  const hasProfile = useSettings().activeProfileId !== null;
  const role = useRole();
  const options = useScreenOptions();

  return (
    <StackNavigator layout={({ children }) => <SidebarLayout>{children}</SidebarLayout>}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="downloads/add" options={options.sheet} />
        <Stack.Screen name="downloads/details" options={options.sheet} />
        <Stack.Screen name="downloads/speed-limit" options={options.sheet} />
        <Stack.Screen name="music/add" options={options.sheet} />
        <Stack.Screen name="music/artist" />
        <Stack.Screen name="doctor/index" />
        <Stack.Screen name="doctor/review" options={options.sheet} />
        <Stack.Screen name="doctor/import" options={options.modal} />
        <Stack.Screen name="requests" options={options.sidebarScreen} />
        <Stack.Screen name="calendar" options={options.sidebarScreen} />
        <Stack.Screen name="stats" options={options.sidebarScreen} />
        {COLLECTIONS.map(({ path }) => (
          <Stack.Screen key={path} name={`${path}/index`} options={options.sidebarScreen} />
        ))}
        <Stack.Screen name="books/details" />
        <Stack.Screen name="photos/album" />
        <Stack.Screen name="photos/viewer" options={options.player} />
        {COMMAND_SECTIONS.filter(({ staysMounted }) => !staysMounted).map(({ path }) => (
          <Stack.Screen key={path} name={`${path}/index`} options={options.sidebarScreen} />
        ))}
        <Stack.Screen name="containers/details" />
        <Stack.Screen name="containers/logs" />
        <Stack.Screen name="companion/stacks" />
        <Stack.Screen name="companion/volumes" />
        <Stack.Screen name="companion/updates" />
        <Stack.Screen name="storage/drive" options={options.sheet} />
        <Stack.Screen name="saved-command" options={options.modal} />
        <Stack.Screen name="network/device" options={options.sheet} />
        <Stack.Screen name="settings/index" options={options.sidebarScreen} />
        <Stack.Screen name="settings/appearance" />
        <Stack.Screen name="settings/tabs" />
        <Stack.Screen name="settings/shortcuts" />
        <Stack.Screen name="settings/home-rows" />
        <Stack.Screen name="settings/about" />
        <Stack.Screen name="settings/licence" />
        <Stack.Screen name="profiles/index" />
        <Stack.Screen name="profiles/edit" options={options.sheet} />
        <Stack.Screen name="player" options={options.player} />
        <Stack.Screen name="title/index" />
        <Stack.Screen name="title/manage" options={options.sheet} />
        <Stack.Screen name="title/releases" />
        <Stack.Screen name="title/request" options={options.sheet} />
        <Stack.Screen name="alerts/index" />
        <Stack.Screen name="alerts/open" options={{ headerShown: false, animation: 'none' }} />
        <Stack.Screen name="settings/alerts" />
        <Stack.Screen name="settings/alert-services" options={options.sheet} />
        <Stack.Screen name="family/index" />
        <Stack.Screen name="family/add-member" />
        <Stack.Screen name="family/member" />
        <Stack.Screen name="family/pin" options={options.modal} />
        <Stack.Screen name="family/lock-device" options={options.modal} />
        <Stack.Screen name="routing-rules/index" />
        <Stack.Screen name="routing-rules/edit" options={options.modal} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'member'}>
        <Stack.Screen name="family-mode" options={options.modalStack} />
      </Stack.Protected>
      <Stack.Screen name="services" options={options.modalStack} />
      <Stack.Screen name="scanner" options={options.modalStack} />
      <Stack.Screen name="sync/index" />
      <Stack.Screen name="sync/setup" options={options.modal} />
      <Stack.Screen name="sync/export" options={options.modal} />
      <Stack.Screen name="sync/restore" options={options.modal} />
      <Stack.Screen name="paywall" options={options.modal} />
      <Stack.Screen name="+not-found" />
    </StackNavigator>
  );
}
