import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Finding } from '@/database/schema/findings';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Text } from '@/ui/components/text';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

import type { StepDescription } from '../descriptions/describe-steps';
import { getStepState, type StepState } from '../findings/finding-state';

const STEP_TONES: Record<StepState, Tone> = {
  pending: 'accent',
  completed: 'success',
  failed: 'danger',
  skipped: 'neutral',
};

function StepMarker({ state, stepNumber }: { state: StepState; stepNumber: number }): ReactNode {
  const tone = STEP_TONES[state];
  const color = toneColorNames[tone];
  return (
    <View style={styles.marker(tone)}>
      {state === 'completed' || state === 'failed' ? (
        <Icon icon={state === 'completed' ? Check : X} size={14} strokeWidth={2.5} color={color} />
      ) : (
        <Text variant="captionStrong" color={color}>
          {stepNumber}
        </Text>
      )}
    </View>
  );
}

export function StepList({ finding, steps }: { finding: Finding; steps: StepDescription[] }): ReactNode {
  const { formatMessage } = useI18n();
  const hasRun = getStepState(finding, 0) !== 'pending';

  return (
    <Section title={formatMessage(hasRun ? 'doctor.review.stepsRun' : 'doctor.review.steps')}>
      <ListGroup>
        {steps.map(({ stepIndex, title, detail, isWarning }, index) => {
          const state = getStepState(finding, stepIndex);
          const showsWarning = isWarning && state === 'pending';
          return (
            <ListRow
              key={title}
              leading={<StepMarker state={state} stepNumber={index + 1} />}
              title={title}
              subtitle={state === 'pending' ? detail : formatMessage(`doctor.stepState.${state}`)}
              subtitleIcon={showsWarning ? TriangleAlert : undefined}
              subtitleColor={showsWarning ? 'warning' : undefined}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  marker: (tone: Tone) => ({
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.tints[tone],
  }),
}));
