import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import { HOME_TAB_ID } from '@/features/shell/tab-rules';
import { useVisibleTabs } from '@/features/shell/tabs';
import { Icon } from '@/ui/components/icon';

const HEIGHT = 34;
const EDGE_INSET = 10;

export function PreviewTabBar({ alwaysShowsTabs }: { alwaysShowsTabs: boolean }): ReactNode {
  const tabs = useVisibleTabs();
  const { cornerButton } = useSettings();

  if (cornerButton !== 'off' && !alwaysShowsTabs) {
    return (
      <View style={[styles.floating, styles.cornerButton, { [cornerButton]: EDGE_INSET }]}>
        <Icon icon={LayoutGrid} size={15} color="onAccent" />
      </View>
    );
  }
  return (
    <View style={[styles.floating, styles.bar]}>
      {tabs.map(({ id, icon }) => (
        <Icon key={id} icon={icon} size={16} color={id === HOME_TAB_ID ? 'accent' : 'text'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  floating: {
    position: 'absolute',
    bottom: EDGE_INSET,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: theme.radii.pill,
    boxShadow: `0 4px 12px ${theme.colors.shadow}`,
  },
  bar: { left: EDGE_INSET, right: EDGE_INSET, backgroundColor: theme.colors.surfaceFloating },
  cornerButton: { width: HEIGHT, backgroundColor: theme.colors.accent },
}));
