import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ShortcutChips } from '@/features/home/shortcut-chips';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { TabList } from '@/ui/components/controls/tab-list';
import { Icon } from '@/ui/components/icon';
import { playSelectionHaptic } from '@/ui/haptics';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/ui/navigation/navigation-metrics';
import { WindowOverlay } from '@/ui/navigation/window-overlay';
import { spacing } from '@/ui/theme/tokens';

import { TabBarItem } from './tab-bar-item';
import { useVisibleTabs } from './tabs';

interface CornerButtonProps {
  isOpen: boolean;
  position: ViewStyle;
  onPress: () => void;
}

function CornerButton({ isOpen, position, onPress }: CornerButtonProps): ReactNode {
  const label = useI18n().formatMessage(isOpen ? 'common.close' : 'appearance.cornerButton.open');

  return (
    <Pressable aria-label={label} style={[styles.button, position]} onPressIn={playSelectionHaptic} onPress={onPress}>
      <Icon icon={isOpen ? X : LayoutGrid} size={24} color="onAccent" />
    </Pressable>
  );
}

interface CornerMenuProps {
  side: 'left' | 'right';
  selectedTabId: string | undefined;
  onSelectTab: (tabId: string) => void;
}

/** Replaces the tab bar for one-handed use. */
export function CornerMenu({ side, selectedTabId, onSelectTab }: CornerMenuProps): ReactNode {
  const tabs = useVisibleTabs();
  const [isOpen, setIsOpen] = useState(false);
  const position = { bottom: useTabBarOffset(), [side]: spacing.lg };

  function closeMenu(): void {
    setIsOpen(false);
  }

  function selectTab(tabId: string): void {
    closeMenu();
    onSelectTab(tabId);
  }

  if (!isOpen) {
    return <CornerButton isOpen={false} position={position} onPress={() => setIsOpen(true)} />;
  }
  return (
    <WindowOverlay onBackPress={closeMenu}>
      <Pressable aria-hidden focusable={false} style={styles.backdrop} onPress={closeMenu} />
      <View style={[styles.panel, position]} onAccessibilityEscape={closeMenu}>
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.shortcuts}>
            <ShortcutChips onOpen={closeMenu} />
          </View>
        </ScrollView>
        <TabList style={styles.tabs}>
          {tabs.map((tab) => (
            <View key={tab.id} style={styles.tab}>
              <TabBarItem destination={tab} isSelected={tab.id === selectedTabId} onPress={() => selectTab(tab.id)} />
            </View>
          ))}
        </TabList>
      </View>
      <CornerButton isOpen position={position} onPress={closeMenu} />
    </WindowOverlay>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    position: 'absolute',
    width: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: `0 8px 24px ${theme.colors.shadow}`,
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.overlay },
  panel: {
    position: 'absolute',
    width: 288,
    maxHeight: '60%',
    gap: theme.spacing.xs,
    marginBottom: TAB_BAR_HEIGHT + theme.spacing.md,
    padding: theme.spacing.sm,
    borderWidth: 1,
    borderColor: theme.colors.surfaceSelected,
    borderRadius: theme.radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.background,
  },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.xs,
  },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: theme.spacing.xs,
    borderRadius: theme.radii.sheet - theme.spacing.sm,
    borderCurve: 'continuous',
    backgroundColor: theme.colors.surface,
  },
  tab: { width: '33%', height: TAB_BAR_HEIGHT },
}));
