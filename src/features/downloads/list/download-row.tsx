import type { DownloadState } from '@media-control/services/model/download-client';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useDownloadFinding } from '@/features/doctor/findings/use-findings';
import { DoctorBadge } from '@/features/doctor/indicators/doctor-badge';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { Pressable } from '@/ui/components/controls/pressable';
import { SwipeableRow } from '@/ui/components/lists/swipeable-row';
import { Badge } from '@/ui/components/status/badge';
import { Text } from '@/ui/components/text';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';

import { useEntryActions } from '../actions/use-entry-actions';
import { useOpenDetails } from '../detail/use-open-details';
import { DownloadPoster } from '../download-poster';
import { DownloadProgress } from '../download-progress';
import { describeContent, describeSpeed, STATE_TONES } from '../entries/describe-entry';
import { type DownloadEntry, getDownloadId } from '../entries/download-entry';

const PROBLEM_STATES: DownloadState[] = ['stalled', 'importBlocked', 'failed'];

/** A problem without an active finding, such as a dismissed one, still shows its state. */
function ProblemBadge({ entry }: { entry: DownloadEntry }): ReactNode {
  const { formatMessage } = useI18n();
  const finding = useDownloadFinding(getDownloadId(entry));
  const { state } = entry;

  if (finding) {
    return <DoctorBadge cause={finding.diagnosis.cause} />;
  }
  return (
    PROBLEM_STATES.includes(state) && (
      <Badge icon={TriangleAlert} tone={STATE_TONES[state]} label={formatMessage(`downloads.state.${state}`)} />
    )
  );
}

interface DownloadRowProps {
  entry: DownloadEntry;
  /** Whether the pane beside the list shows this entry. */
  isSelected: boolean;
}

/** Every poll creates new entries, so they are compared by value. */
export const DownloadRow = memo(function DownloadRow({ entry, isSelected }: DownloadRowProps): ReactNode {
  const i18n = useI18n();
  const actions = useEntryActions(entry);
  const openDetails = useOpenDetails();
  // A narrow row has no room for the speed between the size and the time left.
  const isSpeedAboveBar = useIsNarrow();
  const { name, details } = describeContent(entry, i18n);
  const speed = describeSpeed(entry, i18n);
  const { key } = entry;

  return (
    <SwipeableRow actions={actions} recyclingKey={key}>
      {(accessibilityProps) => (
        <>
          <Pressable
            {...accessibilityProps}
            aria-selected={isSelected}
            feedback="highlight"
            onPress={() => openDetails(key)}
            style={[styles.row, isSelected && styles.selected]}
          >
            <DownloadPoster entry={entry} />
            <View style={styles.body}>
              <View>
                <Text variant="headline" numberOfLines={2} style={styles.name}>
                  {name}
                </Text>
                <View style={styles.details}>
                  <Text variant="caption" color="textSecondary">
                    {details}
                  </Text>
                  {isSpeedAboveBar && speed !== undefined && (
                    <Text variant="footnote" color="textSecondary" isTabular>
                      {speed}
                    </Text>
                  )}
                  <ProblemBadge entry={entry} />
                </View>
              </View>
              <DownloadProgress entry={entry} hasSpeed={!isSpeedAboveBar} />
            </View>
          </Pressable>
          <View style={styles.menu}>
            <MenuButton variant="plain" label={i18n.formatMessage('common.actionsFor', { name })} items={actions} />
          </View>
        </>
      )}
    </SwipeableRow>
  );
}, isEqual);

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  selected: { backgroundColor: theme.tints.accent },
  body: { flex: 1, justifyContent: 'space-between', gap: 5 },
  name: { marginRight: theme.spacing.xxl },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.sm,
    rowGap: theme.spacing.xxs,
  },
  menu: { position: 'absolute', top: 0, right: theme.spacing.xs },
}));
