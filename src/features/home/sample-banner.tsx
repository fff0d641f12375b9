import { useRouter } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/connections/use-active-profile';
import { useRole } from '@/connections/use-role';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

/** Draws nothing outside sample mode. */
export function SampleBanner(): ReactNode {
  const role = useRole();
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    useActiveProfile()?.isSample &&
    role === 'owner' && (
      <Banner
        icon={Sparkles}
        title={formatMessage('home.sample.title')}
        message={formatMessage('home.sample.message')}
        onPress={() => router.push('/services')}
      />
    )
  );
}
