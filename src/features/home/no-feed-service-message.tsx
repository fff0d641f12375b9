import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';

/** Shown when none of the connected services supplies a row. */
export function NoFeedServiceMessage(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const [downloadClient] = useServices('downloadClient');

  return (
    <NoServiceMessage
      capability="mediaServer"
      icon={Clapperboard}
      title={formatMessage('home.noService.title')}
      message={
        downloadClient
          ? formatMessage('home.noService.downloadClientMessage', { service: downloadClient.name })
          : formatMessage('home.noService.message')
      }
      secondaryAction={
        downloadClient && {
          label: formatMessage('home.noService.openDownloads'),
          onPress: () => router.navigate('/downloads'),
        }
      }
    />
  );
}
