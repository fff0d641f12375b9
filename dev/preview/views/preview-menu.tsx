import Check from 'lucide-react-native/icons/check';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { type LayoutRectangle, Modal, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import type { MenuItem, MenuProps } from '@/ui/native-views/native-views';

const MENU_WIDTH = 250;
const WINDOW_MARGIN = 8;

interface PopoverProps {
  anchor: LayoutRectangle;
  items: readonly MenuItem[];
  onClose: () => void;
}

function Popover({ anchor, items, onClose }: PopoverProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const left = Math.max(anchor.x + anchor.width - MENU_WIDTH, WINDOW_MARGIN);
  const top = anchor.y + anchor.height + WINDOW_MARGIN;
  const position =
    anchor.y < windowHeight / 2
      ? { left, top, maxHeight: windowHeight - top - WINDOW_MARGIN }
      : { left, bottom: windowHeight - anchor.y + WINDOW_MARGIN, maxHeight: anchor.y - 2 * WINDOW_MARGIN };

  return (
    <Modal transparent onRequestClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <View role="menu" style={[styles.menu, position]}>
        <ScrollView>
          {items.map((item, index) => (
            <Pressable
              key={index}
              role="menuitem"
              aria-checked={item.isSelected}
              disabled={item.isDisabled}
              style={[styles.item, item.isDisabled && styles.disabledItem]}
              onPress={() => {
                onClose();
                item.onSelect();
              }}
            >
              <Text variant="bodyLarge" color={item.isDestructive ? 'danger' : 'text'} style={styles.label}>
                {item.label}
              </Text>
              {item.isSelected && <Icon icon={Check} size={18} color="text" />}
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </Modal>
  );
}

export function PreviewMenu({ label, items, children }: MenuProps): ReactNode {
  const triggerRef = useRef<ComponentRef<typeof View>>(null);
  const [anchor, setAnchor] = useState<LayoutRectangle>();

  function openMenu(): void {
    triggerRef.current?.measureInWindow((x, y, width, height) => {
      setAnchor({ x, y, width, height });
    });
  }

  function closeMenu(): void {
    setAnchor(undefined);
  }

  return (
    <View ref={triggerRef}>
      <Pressable role="button" aria-label={label} onPress={openMenu}>
        {children}
      </Pressable>
      {anchor !== undefined && <Popover anchor={anchor} items={items} onClose={closeMenu} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { flex: 1, cursor: 'auto', outlineWidth: 0 },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surfaceFloating,
    boxShadow: `0 12px 40px ${theme.colors.shadow}`,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  disabledItem: { opacity: theme.opacities.disabled },
  label: { flex: 1 },
}));
