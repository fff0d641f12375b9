import { BlurTargetView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useRef } from 'react';

import { useRole } from '@/connections/use-role';
import { useSettings } from '@/connections/use-settings';
import { COMMAND_SECTIONS } from '@/features/command-centre/sections';
import { IsInTabContext } from '@/ui/navigation/navigation-metrics';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { RouteGuard } from './route-guard';
import { type BlurTargetRef, TabBar } from './tab-bar';
import { TABS } from './tabs';

/** Android blurs only a marked view that does not contain the blur itself: here, the focused tab. */
function TabScene({ blurTargetRef, children }: { blurTargetRef: BlurTargetRef; children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();

  return (
    <BlurTargetView ref={isFocused ? blurTargetRef : undefined} style={{ flex: 1 }}>
      <RouteGuard>{children}</RouteGuard>
    </BlurTargetView>
  );
}

/**
 * Onboarding replaces the tabs inside this navigator, not in the root stack. A guard there would remove the screen
 * beneath the modal in which the first service is being saved.
 */
export function TabNavigator(): ReactNode {
  const hasProfile = useSettings().activeProfileId !== null;
  const isWide = useIsWide();
  const blurTargetRef: BlurTargetRef = useRef(null);
  // Back leads from the terminal to the tab that opened it. A member's history can hold tabs that are closed to them.
  const backBehavior = useRole() === 'owner' ? 'history' : 'firstRoute';

  return (
    <IsInTabContext value={hasProfile}>
      <Tabs
        backBehavior={backBehavior}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene blurTargetRef={blurTargetRef}>{children}</TabScene>}
        tabBar={(props) => hasProfile && !isWide && <TabBar {...props} blurTargetRef={blurTargetRef} />}
      >
        <Tabs.Protected guard={hasProfile} redirectTo="onboarding">
          {TABS.map(({ id }) => (
            <Tabs.Screen key={id} name={id} />
          ))}
          {COMMAND_SECTIONS.filter(({ staysMounted }) => staysMounted).map(({ path }) => (
            <Tabs.Screen key={path} name={path} />
          ))}
        </Tabs.Protected>
        <Tabs.Protected guard={!hasProfile} redirectTo="(home)">
          <Tabs.Screen name="onboarding" />
        </Tabs.Protected>
      </Tabs>
    </IsInTabContext>
  );
}
