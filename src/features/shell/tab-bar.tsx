import { invariant } from 'es-toolkit/util/invariant';
import { BlurView, type BlurViewProps } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import { TabList } from '@/ui/components/controls/tab-list';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/ui/navigation/navigation-metrics';

import { CornerMenu } from './corner-menu';
import { TabBarItem } from './tab-bar-item';
import { TABS, useVisibleTabs } from './tabs';

export type BlurTargetRef = NonNullable<BlurViewProps['blurTarget']>;

interface TabBarProps extends BottomTabBarProps {
  blurTargetRef: BlurTargetRef;
}

export function TabBar({ state, emitter, navigateToTab, blurTargetRef }: TabBarProps): ReactNode {
  const { theme } = useUnistyles();
  const tabs = useVisibleTabs();
  const { cornerButton } = useSettings();
  const bottom = useTabBarOffset();
  const selectedRoute = state.routes[state.index];

  function selectTab(tabId: string): void {
    const routeKey = state.routes.find(({ name }) => name === tabId)?.key;
    invariant(routeKey, `The tab navigator has no route named ${tabId}`);
    // The selected tab scrolls to its top on this event.
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedRoute?.key && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  // A section that stays mounted looks like a pushed screen.
  if (!TABS.some(({ id }) => id === selectedRoute?.name)) {
    return null;
  }
  if (cornerButton !== 'off') {
    return <CornerMenu side={cornerButton} selectedTabId={selectedRoute?.name} onSelectTab={selectTab} />;
  }

  return (
    <TabList style={[styles.bar, { bottom }]}>
      <View style={styles.background}>
        {/* BlurView reads blurTarget only when it mounts. */}
        <BlurView
          key={selectedRoute?.key}
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurViewSdk31Plus"
          tint={theme.isDark ? 'dark' : 'light'}
          intensity={60}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.tint} />
      </View>
      {tabs.map((tab) => (
        <TabBarItem
          key={tab.id}
          destination={tab}
          isSelected={tab.id === selectedRoute?.name}
          onPress={() => selectTab(tab.id)}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    position: 'absolute',
    left: 14,
    right: 14,
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    padding: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    boxShadow: `0 8px 24px ${theme.colors.shadow}`,
  },
  background: { position: 'absolute', inset: 0, borderRadius: theme.radii.pill, overflow: 'hidden' },
  tint: {
    flex: 1,
    borderRadius: theme.radii.pill,
    borderWidth: 1,
    borderColor: theme.colors.surfaceSelected,
    backgroundColor: theme.colors.surfaceFloating,
    opacity: 0.8,
  },
}));
