import type { ReactNode } from 'react';

import { Icon, type IconComponent } from '../icon';
import { IconTile } from '../status/icon-tile';
import { ListRow, type ListRowProps } from './list-row';

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'isDisabled'> {
  icon: IconComponent;
  tone?: 'accent' | 'danger';
  /** Puts the icon on a tile, which aligns the title with those of rows that have a logo or an avatar. */
  hasTile?: boolean;
  onPress: () => void;
}

/** A row that acts as a button, such as Add or Remove. */
export function ActionRow({ icon, tone = 'accent', hasTile = false, ...rowProps }: ActionRowProps): ReactNode {
  const leading = hasTile ? <IconTile icon={icon} tone={tone} size={40} /> : <Icon icon={icon} color={tone} />;

  return <ListRow {...rowProps} leading={leading} titleColor={tone} hasChevron={false} />;
}
