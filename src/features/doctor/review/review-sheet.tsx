import { useLocalSearchParams } from 'expo-router';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Finding } from '@/database/schema/findings';
import { useI18n } from '@/i18n/use-i18n';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';
import { StatGroup } from '@/ui/components/layout/stat-group';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { Text } from '@/ui/components/text';
import { Sheet } from '@/ui/navigation/sheet';
import { useDetailFormatter } from '@/ui/use-detail-formatter';
import { useNowMs } from '@/ui/use-now-ms';

import { listEvidenceStats } from '../descriptions/describe-evidence';
import { useDiagnosisText } from '../descriptions/use-diagnosis-text';
import { FindingArtwork } from '../finding-artwork';
import { useChangeFinding, useFinding } from '../findings/use-findings';
import { ClosedFindingMessage } from './closed-finding-message';
import { FailureBanner } from './failure-banner';
import { ReviewButtons } from './review-buttons';
import { StepList } from './step-list';

export function ReviewSheet(): ReactNode {
  const { findingId } = useLocalSearchParams<{ findingId?: string }>();
  const { formatMessage } = useI18n();
  const finding = useFinding(findingId);

  return finding ? (
    <FindingReview finding={finding} />
  ) : (
    <Sheet title={formatMessage('doctor.title')}>
      {finding === null ? <ClosedFindingMessage layout="card" /> : <ListSkeleton leading="none" />}
    </Sheet>
  );
}

function FindingReview({ finding }: { finding: Finding }): ReactNode {
  const { id, diagnosis, isReviewed, failure } = finding;
  const i18n = useI18n();
  const formatDetails = useDetailFormatter();
  const changeFinding = useChangeFinding(id);
  const text = useDiagnosisText(diagnosis);
  const stats = listEvidenceStats(diagnosis, useNowMs(), i18n);
  const hasFix = diagnosis.steps.length > 0;

  useEffect(() => {
    if (!isReviewed) {
      changeFinding({ isReviewed: true });
    }
  }, [isReviewed, changeFinding]);

  return (
    <Sheet
      title={i18n.formatMessage(hasFix ? 'doctor.review.fixTitle' : 'doctor.review.adviceTitle')}
      subtitle={formatDetails([text.subjectName, text.status])}
      leading={<FindingArtwork diagnosis={diagnosis} />}
      footer={<ReviewButtons finding={finding} />}
    >
      {failure && <FailureBanner failure={failure} />}
      <View style={styles.cause}>
        <Text role="heading" variant="heading">
          {text.headline}
        </Text>
        <Text variant="paragraph" color="textSecondary">
          {text.explanation}
        </Text>
      </View>
      {stats.length > 0 && <StatGroup stats={stats} />}
      {diagnosis.evidence.messages.map((message) => (
        <Footnote key={message} icon={MessageSquareWarning} iconTone="warning">
          {message}
        </Footnote>
      ))}
      {hasFix ? (
        <StepList finding={finding} steps={text.steps} />
      ) : (
        <Section title={i18n.formatMessage('doctor.review.advice')}>
          <Card>
            <Text variant="paragraph">{text.advice}</Text>
          </Card>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cause: { gap: 6 },
});
