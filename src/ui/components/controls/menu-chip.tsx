import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import { type MenuItem, useNativeViews } from '../../native-views/native-views';
import { joinLabels } from '../join-labels';
import { ChipPill } from './chip-pill';

interface MenuChipProps {
  label: string;
  /** The active filter value. It replaces `label` and marks the chip as selected. */
  selectedLabel?: string;
  items: readonly MenuItem[];
}

export function MenuChip({ label, selectedLabel, items }: MenuChipProps): ReactNode {
  const { Menu } = useNativeViews();

  return (
    <Menu label={joinLabels([label, selectedLabel])} items={items}>
      <ChipPill label={selectedLabel ?? label} isSelected={selectedLabel !== undefined} trailingIcon={ChevronDown} />
    </Menu>
  );
}
