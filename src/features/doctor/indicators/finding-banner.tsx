import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import type { Finding } from '@/database/schema/findings';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

import { summariseFix } from '../descriptions/describe-steps';
import { useDiagnosisText } from '../descriptions/use-diagnosis-text';
import { useOpenReview } from '../use-open-review';

export function FindingBanner({ finding }: { finding: Finding }): ReactNode {
  const i18n = useI18n();
  const openReview = useOpenReview();
  const { headline } = useDiagnosisText(finding.diagnosis);

  return (
    <Banner
      icon={Stethoscope}
      tone="warning"
      title={headline}
      message={summariseFix(finding.diagnosis, i18n)}
      onPress={() => openReview(finding)}
    />
  );
}
