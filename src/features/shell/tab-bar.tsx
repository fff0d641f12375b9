import { BlurView, type BlurViewProps } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useRole } from '@/connections/use-role';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/ui/navigation/navigation-metrics';

import { findDestination } from './destinations';
import { canOpenPath } from './route-access';
import { TabBarItem } from './tab-bar-item';

export type BlurTargetRef = NonNullable<BlurViewProps['blurTarget']>;

interface TabBarProps extends BottomTabBarProps {
  blurTargetRef: BlurTargetRef;
}

export function TabBar({ state, emitter, navigateToTab, blurTargetRef }: TabBarProps): ReactNode {
  const { theme } = useUnistyles();
  const role = useRole();
  const bottom = useTabBarOffset();
  const selectedRouteKey = state.routes[state.index]?.key;

  function selectTab(routeKey: string): void {
    // The selected tab scrolls to its top on this event.
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (routeKey !== selectedRouteKey && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  // A section that stays mounted looks like a pushed screen.
  if (findDestination(state.routes[state.index]?.name)?.isTab === false) {
    return null;
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      <View style={styles.background}>
        {/* BlurView reads blurTarget only when it mounts. */}
        <BlurView
          key={selectedRouteKey}
          blurTarget={blurTargetRef}
          blurMethod="dimezisBlurViewSdk31Plus"
          tint={theme.isDark ? 'dark' : 'light'}
          intensity={60}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.tint} />
      </View>
      {state.routes.map((route) => {
        const destination = findDestination(route.name);
        return (
          destination?.isTab &&
          canOpenPath(role, destination.href) && (
            <TabBarItem
              key={route.name}
              destination={destination}
              isSelected={route.key === selectedRouteKey}
              onPress={() => selectTab(route.key)}
            />
          )
        );
      })}
    </View>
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
