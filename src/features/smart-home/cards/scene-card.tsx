import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { joinLabels } from '@/ui/components/join-labels';
import { playSelectionHaptic } from '@/ui/haptics';

import { CardFrame, type CardProps } from './card-frame';

export function SceneCard({ entity, isFullWidth, isDisabled, onCommand }: CardProps<{ kind: 'scene' }>): ReactNode {
  const label = joinLabels([entity.name, useI18n().formatMessage('smartHome.action.activate')]);

  function activateScene(): void {
    playSelectionHaptic();
    onCommand({ type: 'activateScene' });
  }

  return (
    <CardFrame
      entity={entity}
      isFullWidth={isFullWidth}
      control={
        <IconButton variant="raised" icon={Play} label={label} isDisabled={isDisabled} onPress={activateScene} />
      }
    />
  );
}
