import { useRouter } from 'expo-router';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';

export function HiddenRowsMessage(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      icon={Rows3}
      title={formatMessage('appearance.rows.hidden.title')}
      message={formatMessage('appearance.rows.hidden.message')}
      action={{
        label: formatMessage('appearance.rows.hidden.action'),
        onPress: () => router.push('/settings/home-rows'),
      }}
    />
  );
}
