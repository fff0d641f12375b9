import { useRouter } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

import { useActiveFindings } from '../findings/use-findings';

/** Renders nothing while no finding awaits the user. */
export function DoctorBanner(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const diagnoses = useActiveFindings().map(({ diagnosis }) => diagnosis);
  const hasSharedCause = diagnoses.some(({ subject }) => !subject);
  const hasFixForEach = diagnoses.every(({ steps }) => steps.length > 0);
  const count = diagnoses.length;

  return (
    count > 0 && (
      <Banner
        icon={Stethoscope}
        tone="warning"
        title={formatMessage(hasSharedCause ? 'doctor.banner.problems' : 'doctor.banner.downloads', { count })}
        message={formatMessage(hasFixForEach ? 'doctor.banner.fixes' : 'doctor.banner.advice', { count })}
        onPress={() => router.push('/doctor')}
      />
    )
  );
}
