import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { type MenuProps, useNativeViews } from '../../native-views/native-views';
import { IconCircle, type IconCircleProps } from './icon-circle';

type MenuButtonProps = Omit<MenuProps, 'children'> & Partial<IconCircleProps>;

export function MenuButton({ label, items, icon = Ellipsis, ...circleProps }: MenuButtonProps): ReactNode {
  const { Menu } = useNativeViews();

  return (
    <Menu label={label} items={items}>
      <IconCircle icon={icon} {...circleProps} />
    </Menu>
  );
}
