import type { ClimateState } from '@media-control/services/model/smart-home';
import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';
import { playSelectionHaptic } from '@/ui/haptics';

import { CardFrame, type CardProps } from './card-frame';
import { formatDegrees } from './describe-entity';

export function ClimateCard({ entity, isFullWidth, isDisabled, onCommand }: CardProps<ClimateState>): ReactNode {
  const { formatMessage } = useI18n();
  const { name, modes, target } = entity;
  const modeItems = modes.map((mode) => ({
    label: formatMessage(`smartHome.mode.${mode}`),
    isSelected: mode === entity.mode,
    isDisabled,
    onSelect: () => onCommand({ type: 'setClimateMode', mode }),
  }));

  return (
    <CardFrame
      entity={entity}
      isFullWidth={isFullWidth}
      control={
        modes.length > 1 && (
          <MenuButton
            variant="raised"
            icon={Power}
            label={joinLabels([name, formatMessage('smartHome.mode')])}
            items={modeItems}
          />
        )
      }
    >
      {target && (
        <TemperatureStepper
          name={name}
          target={target}
          isDisabled={isDisabled}
          onChange={(temperature) => onCommand({ type: 'setTemperature', temperature })}
        />
      )}
    </CardFrame>
  );
}

interface TemperatureStepperProps {
  name: string;
  target: NonNullable<ClimateState['target']>;
  isDisabled: boolean;
  onChange: (temperature: number) => void;
}

function TemperatureStepper({
  name,
  target: { temperature, min, max, step },
  isDisabled,
  onChange,
}: TemperatureStepperProps): ReactNode {
  const i18n = useI18n();

  function addToTemperature(difference: number): void {
    playSelectionHaptic();
    onChange(clamp(round(temperature + difference, 2), min, max));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="raised"
        icon={Minus}
        label={joinLabels([name, i18n.formatMessage('smartHome.action.cooler')])}
        isDisabled={isDisabled || temperature <= min}
        onPress={() => addToTemperature(-step)}
      />
      <Text variant="heading" isTabular aria-live="polite">
        {formatDegrees(temperature, i18n)}
      </Text>
      <IconButton
        variant="raised"
        icon={Plus}
        label={joinLabels([name, i18n.formatMessage('smartHome.action.warmer')])}
        isDisabled={isDisabled || temperature >= max}
        onPress={() => addToTemperature(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: theme.radii.backdrop,
    backgroundColor: theme.colors.surfaceRaised,
  },
}));
