import type { ReactNode } from 'react';

import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import { useEntryActions } from '../actions/use-entry-actions';
import type { DownloadEntry } from '../entries/download-entry';

export function EntryButtons({ entry, onRemove }: { entry: DownloadEntry; onRemove?: () => void }): ReactNode {
  const actions = useEntryActions(entry, onRemove);
  const isNarrow = useIsNarrow();

  return (
    <ButtonRow>
      {actions.map(({ label, icon, isDestructive, isDisabled, onSelect }) => (
        <Button
          key={label}
          variant={isDestructive ? 'destructive' : 'secondary'}
          label={label}
          icon={isNarrow ? undefined : icon}
          isDisabled={isDisabled}
          onPress={onSelect}
        />
      ))}
    </ButtonRow>
  );
}
