import { type MenuAction, type MenuComponentRef, MenuView } from '@expo/ui/community/menu';
import { type ReactNode, useRef } from 'react';
import { Platform, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { Pressable } from '../components/controls/pressable';
import type { MenuItem, MenuProps } from './native-views';

function createMenuAction(item: MenuItem, index: number): MenuAction {
  const action = {
    id: String(index),
    title: item.label,
    attributes: { destructive: item.isDestructive, disabled: item.isDisabled },
  };
  // Any value of state, including 'off', turns the action into a toggle.
  return item.isSelected === undefined ? action : { ...action, state: item.isSelected ? 'on' : 'off' };
}

export function PhoneMenu({ label, items, children }: MenuProps): ReactNode {
  const { theme } = useUnistyles();
  const menuRef = useRef<MenuComponentRef>(null);

  return (
    <MenuView
      ref={menuRef}
      actions={items.map(createMenuAction)}
      colorScheme={theme.isDark ? 'dark' : 'light'}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {/* On Android, the library's own trigger has no pressed state, and a keyboard or switch cannot reach it. */}
      {Platform.OS === 'android' ? (
        <Pressable aria-label={label} onPress={() => menuRef.current?.show()}>
          {children}
        </Pressable>
      ) : (
        <View accessible role="button" aria-label={label}>
          {children}
        </View>
      )}
    </MenuView>
  );
}
