import type { ReactNode } from 'react';

import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { joinLabels } from '@/ui/components/join-labels';

import type { CommandAction } from './use-request-actions';

const MAX_BUTTON_COUNT = 2;

interface RequestButtonsProps {
  /** The most important first. */
  actions: CommandAction[];
  /** Distinguishes the buttons of several requests for a screen reader. */
  titleName?: string;
}

export function RequestButtons({ actions, titleName }: RequestButtonsProps): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <ButtonRow>
      {actions.slice(0, MAX_BUTTON_COUNT).map(({ command, label, isRunning, isDisabled, onSelect }) => (
        <Button
          key={command}
          aria-label={joinLabels([label, titleName])}
          variant={command === 'approve' ? 'tinted' : 'secondary'}
          size="medium"
          label={label}
          isLoading={isRunning}
          isDisabled={isDisabled && !isRunning}
          onPress={onSelect}
        />
      ))}
    </ButtonRow>
  );
}
