import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Finding } from '@/database/schema/findings';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Text } from '@/ui/components/text';

import { useDiagnosisText } from '../descriptions/use-diagnosis-text';
import { useOpenReview } from '../use-open-review';

/** The Doctor badge as a button that names the cause, for use inside a card. */
export function FindingLink({ finding }: { finding: Finding }): ReactNode {
  const { formatMessage } = useI18n();
  const openReview = useOpenReview();
  const { headline } = useDiagnosisText(finding.diagnosis);

  return (
    <Pressable
      aria-label={joinLabels([formatMessage('doctor.title'), headline])}
      style={styles.link}
      onPress={() => openReview(finding)}
    >
      <Icon icon={Stethoscope} size={18} color="warning" />
      <Text variant="label" color="warning" style={styles.label}>
        {headline}
      </Text>
      <Icon icon={ChevronRight} size={16} color="warning" />
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.sizes.touchTarget,
    marginTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.backdrop,
    backgroundColor: theme.tints.warning,
  },
  label: { flex: 1 },
}));
