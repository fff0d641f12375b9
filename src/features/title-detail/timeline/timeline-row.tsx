import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';
import { type Tone, toneColorNames } from '@/ui/theme/themes';

import type { StatusDescription } from '../describe-status';
import type { TimelineStep } from './timeline-steps';

const MARKER_SIZE = 26;

interface TimelineRowProps extends StatusDescription, Pick<TimelineStep, 'state'> {
  details: string;
  isLast: boolean;
  children?: ReactNode;
}

export function TimelineRow({ label, icon, tone, state, details, isLast, children }: TimelineRowProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.marker(tone)}>
          <Icon icon={icon} size={14} strokeWidth={2.5} color={toneColorNames[tone]} />
        </View>
        {!isLast && <View style={styles.connector(state === 'completed' ? 'success' : 'neutral')} />}
      </View>
      <View style={[styles.body, !isLast && styles.bodyAboveRow]}>
        <View
          accessible
          aria-label={joinLabels([label, formatMessage(`timeline.state.${state}`), details])}
          style={styles.heading}
        >
          <Text variant="headline" color={state === 'upcoming' ? 'textSecondary' : 'text'} style={styles.text}>
            {label}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {details}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.spacing.md },
  rail: { alignItems: 'center' },
  marker: (tone: Tone) => ({
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.tints[tone],
  }),
  connector: (tone: Tone) => ({ flex: 1, width: 2, backgroundColor: theme.tints[tone] }),
  body: { flex: 1, gap: 6 },
  bodyAboveRow: { paddingBottom: 11 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
    minHeight: MARKER_SIZE,
  },
  text: { flexShrink: 1 },
}));
