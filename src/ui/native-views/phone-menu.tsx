import { type MenuAction, MenuView } from '@expo/ui/community/menu';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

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

  return (
    <MenuView
      actions={items.map(createMenuAction)}
      colorScheme={theme.isDark ? 'dark' : 'light'}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
