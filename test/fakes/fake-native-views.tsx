import { type ReactNode, useState } from 'react';
import { Pressable, Text } from 'react-native';

import type { MenuProps, NativeViews } from '@/ui/native-views/native-views';
import { phoneViews } from '@/ui/native-views/phone-views';
import { showPreviewDialog } from '@dev/preview/views/preview-dialog';

function FakeMenu({ label, items, children }: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        items.map((item, index) => (
          <Pressable
            key={index}
            role="menuitem"
            aria-selected={item.isSelected}
            disabled={item.isDisabled}
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          >
            <Text>{item.label}</Text>
          </Pressable>
        ))}
    </>
  );
}

/** The phone's views, except that menus and dialogs are part of the rendered tree, where a test can press them. */
export const fakeNativeViews = { ...phoneViews, Menu: FakeMenu, showDialog: showPreviewDialog } satisfies NativeViews;
