import { Stack, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { type ComponentProps, type ReactNode, use, useDeferredValue } from 'react';

import { useRuntimeState } from '@/connections/runtime-context';
import { DismissalContext } from '@/ui/navigation/dismissal-context';
import { IsInTabContext } from '@/ui/navigation/navigation-metrics';
import { type ScreenFrameProps, useNavigationViews } from '@/ui/navigation/navigation-views';

import { RouteGuard } from './route-guard';

function StackScreenLayout({ options, children }: ScreenFrameProps): ReactNode {
  const { ScreenFrame } = useNavigationViews();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const parentDismissal = use(DismissalContext);
  const ownDismissal = options.presentation === undefined ? 'back' : 'close';
  const isInTab = use(IsInTabContext);
  // The tabs outlive a change of profile, so their screens remount to drop the previous profile's state.
  const profileId = useRuntimeState(({ activeProfile }) => (isInTab ? activeProfile?.id : undefined));
  // A `key` would remount in one commit, and the old screen's cleanup would then clear the new screen's header options.
  const isSwitchingProfile = useDeferredValue(profileId) !== profileId;

  return (
    <DismissalContext value={isFirstRoute ? parentDismissal : ownDismissal}>
      <ScreenFrame options={options}>{!isSwitchingProfile && <RouteGuard>{children}</RouteGuard>}</ScreenFrame>
    </DismissalContext>
  );
}

/** The native stack of the root, of a tab or of a modal flow. Each screen configures its header with `ScreenHeader`. */
export function StackNavigator({
  layout,
  children,
}: Pick<ComponentProps<typeof Stack>, 'layout' | 'children'>): ReactNode {
  const { renderHeader } = useNavigationViews();

  return (
    <Stack
      layout={layout}
      screenOptions={{
        title: '',
        header: renderHeader,
        headerShadowVisible: false,
        headerLargeTitleShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
      screenLayout={(screen) => <StackScreenLayout options={screen.options}>{screen.children}</StackScreenLayout>}
    >
      {children}
    </Stack>
  );
}
