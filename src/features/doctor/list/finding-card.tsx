import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Finding } from '@/database/schema/findings';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ButtonRow } from '@/ui/components/controls/button-row';
import { Icon } from '@/ui/components/icon';
import { joinLabels } from '@/ui/components/join-labels';
import { Card } from '@/ui/components/layout/card';
import { Text } from '@/ui/components/text';

import { summariseFix } from '../descriptions/describe-steps';
import { useDiagnosisText } from '../descriptions/use-diagnosis-text';
import { FindingArtwork } from '../finding-artwork';
import { FixButton } from '../fixes/fix-button';
import { DoctorBadge } from '../indicators/doctor-badge';
import { useOpenReview } from '../use-open-review';

export function FindingCard({ finding }: { finding: Finding }): ReactNode {
  const { diagnosis } = finding;
  const i18n = useI18n();
  const openReview = useOpenReview();
  const { subjectName, subjectDetails, headline, explanation } = useDiagnosisText(diagnosis);
  const hasFailed = finding.status === 'failed';
  const reviewLabel = i18n.formatMessage('doctor.review');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <FindingArtwork diagnosis={diagnosis} />
        <View accessible style={styles.subject}>
          <View style={styles.nameLine}>
            <Text variant="headline" numberOfLines={2} style={styles.name}>
              {subjectName}
            </Text>
            {diagnosis.downloadIds.length > 0 && <DoctorBadge cause={diagnosis.cause} />}
          </View>
          {Boolean(subjectDetails) && (
            <Text variant="caption" color="textSecondary">
              {subjectDetails}
            </Text>
          )}
        </View>
      </View>
      <View accessible style={styles.cause}>
        <Text variant="headline">{headline}</Text>
        <Text color="textSecondary">{explanation}</Text>
      </View>
      <View style={styles.fix}>
        <Icon icon={hasFailed ? CircleAlert : Wrench} size={16} color={hasFailed ? 'danger' : 'textSecondary'} />
        <Text variant="captionStrong" color={hasFailed ? 'danger' : 'text'} style={styles.fixText}>
          {hasFailed ? i18n.formatMessage('doctor.outcome.failed') : summariseFix(diagnosis, i18n)}
        </Text>
      </View>
      <ButtonRow>
        <Button
          variant="tinted"
          size="medium"
          label={reviewLabel}
          aria-label={joinLabels([reviewLabel, subjectName])}
          onPress={() => openReview(finding)}
        />
        {diagnosis.steps.length > 0 && <FixButton finding={finding} />}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  subject: { flex: 1, gap: theme.spacing.xxs },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  cause: { gap: theme.spacing.xs },
  fix: { flexDirection: 'row', gap: theme.spacing.sm },
  fixText: { flex: 1 },
}));
