import type { CoverAction, CoverState } from '@media-control/services/model/smart-home';
import Blinds from 'lucide-react-native/icons/blinds';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Slider } from '@/ui/components/controls/slider';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { joinLabels } from '@/ui/components/join-labels';

import { CardFrame, type CardProps } from './card-frame';

const ACTION_ICONS = { open: ChevronUp, close: ChevronDown, stop: Pause };

export function CoverCard({ entity, isFullWidth, isDisabled, onCommand }: CardProps<CoverState>): ReactNode {
  const { formatMessage } = useI18n();
  const confirm = useConfirm();
  const { name, actions, levelPercent, isEntrance } = entity;
  // A slider would open an entrance without a confirmation.
  const hasSlider = levelPercent !== undefined && !isEntrance;

  async function moveCover(action: CoverAction): Promise<void> {
    const question = {
      title: formatMessage('smartHome.confirmOpen', { name }),
      message: formatMessage('smartHome.entryWarning'),
      confirmLabel: formatMessage('smartHome.action.open'),
    };
    if (!isEntrance || action !== 'open' || (await confirm(question))) {
      onCommand({ type: 'moveCover', action });
    }
  }

  function renderButton(action: CoverAction): ReactNode {
    return (
      <IconButton
        key={action}
        variant="raised"
        icon={ACTION_ICONS[action]}
        label={joinLabels([name, formatMessage(`smartHome.action.${action}`)])}
        isDisabled={isDisabled}
        onPress={() => void moveCover(action)}
      />
    );
  }

  return (
    <CardFrame
      entity={entity}
      isFullWidth={isFullWidth}
      control={actions.filter((action) => !hasSlider || action !== 'stop').map(renderButton)}
    >
      {hasSlider && (
        <View style={styles.position}>
          <View style={styles.slider}>
            <Slider
              label={joinLabels([name, formatMessage('smartHome.position')])}
              icon={Blinds}
              percent={levelPercent}
              isDisabled={isDisabled}
              onChange={(percent) => onCommand({ type: 'setLevel', levelPercent: percent })}
            />
          </View>
          {actions.includes('stop') && renderButton('stop')}
        </View>
      )}
    </CardFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  position: { flexDirection: 'row', gap: theme.spacing.sm },
  slider: { flex: 1 },
}));
