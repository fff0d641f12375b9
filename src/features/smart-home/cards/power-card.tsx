import type { PowerState } from '@media-control/services/model/smart-home';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Slider } from '@/ui/components/controls/slider';
import { joinLabels } from '@/ui/components/join-labels';
import { useNativeViews } from '@/ui/native-views/native-views';

import { CardFrame, type CardProps } from './card-frame';

export function PowerCard({ entity, isFullWidth, isDisabled, onCommand }: CardProps<PowerState>): ReactNode {
  const { formatMessage } = useI18n();
  const { Switch } = useNativeViews();
  const { name, kind, isOn, levelPercent, levelStepPercent } = entity;

  return (
    <CardFrame
      entity={entity}
      isFullWidth={isFullWidth}
      control={
        <Switch
          label={name}
          value={isOn}
          isDisabled={isDisabled}
          onValueChange={(value) => onCommand({ type: 'setPower', isOn: value })}
        />
      }
    >
      {levelPercent !== undefined && (
        <Slider
          label={joinLabels([name, formatMessage(kind === 'fan' ? 'smartHome.speed' : 'smartHome.brightness')])}
          icon={kind === 'fan' ? Wind : Sun}
          percent={isOn ? levelPercent : 0}
          stepPercent={levelStepPercent}
          isDisabled={isDisabled}
          onChange={(percent) => onCommand({ type: 'setLevel', levelPercent: percent })}
        />
      )}
    </CardFrame>
  );
}
