import type { ReactNode } from 'react';

import { type SwitchProps, useNativeViews } from '../../native-views/native-views';
import { ListRow, type ListRowProps } from './list-row';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & Omit<SwitchProps, 'label'>;

export function SwitchRow({ title, subtitle, leading, ...switchProps }: SwitchRowProps): ReactNode {
  const { Switch } = useNativeViews();

  return (
    <ListRow
      title={title}
      titleColor={switchProps.isDisabled ? 'textSecondary' : 'text'}
      subtitle={subtitle}
      leading={leading}
      control={<Switch label={title} {...switchProps} />}
    />
  );
}
