import type { ReactNode } from 'react';

import type { Finding } from '@/database/schema/findings';
import { PagedListGroup } from '@/features/title-detail/paged-list-group';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListRow } from '@/ui/components/lists/list-row';
import { useNowMs } from '@/ui/use-now-ms';

import { summariseFix } from '../descriptions/describe-steps';
import { useDiagnosisText } from '../descriptions/use-diagnosis-text';
import { FindingArtwork } from '../finding-artwork';
import { useFindings } from '../findings/use-findings';
import { useOpenReview } from '../use-open-review';

const INITIAL_ROW_COUNT = 3;

function HistoryRow({ finding }: { finding: Finding }): ReactNode {
  const i18n = useI18n();
  const nowMs = useNowMs();
  const openReview = useOpenReview();
  const { subjectName, headline } = useDiagnosisText(finding.diagnosis);
  const summary = finding.status === 'applied' ? summariseFix(finding.diagnosis, i18n) : headline;

  return (
    <ListRow
      leading={<FindingArtwork diagnosis={finding.diagnosis} />}
      title={subjectName}
      subtitle={joinDetails([summary, i18n.formatAge(finding.statusChangedAtMs, nowMs)])}
      onPress={() => openReview(finding)}
    />
  );
}

export function FindingHistory({ status }: { status: 'applied' | 'dismissed' }): ReactNode {
  const { formatMessage } = useI18n();
  const findings = useFindings((allFindings) => allFindings.filter((finding) => finding.status === status)) ?? [];

  return (
    findings.length > 0 && (
      <Section title={formatMessage(`doctor.history.${status}`)}>
        <PagedListGroup
          items={findings}
          initialRowCount={INITIAL_ROW_COUNT}
          renderRow={(finding) => <HistoryRow key={finding.id} finding={finding} />}
        />
      </Section>
    )
  );
}
