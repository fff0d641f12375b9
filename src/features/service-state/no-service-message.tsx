import type { CapabilityName } from '@media-control/services/model/capabilities';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useRole } from '@/connections/use-role';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage, type StateMessageProps } from '@/ui/components/feedback/state-message';

interface NoServiceMessageProps extends Pick<
  StateMessageProps,
  'icon' | 'illustration' | 'title' | 'message' | 'layout' | 'secondaryAction'
> {
  /** The service picker lists the services that have it first. */
  capability: CapabilityName;
}

/** The state of a screen for which no suitable service is connected. */
export function NoServiceMessage({ capability, ...messageProps }: NoServiceMessageProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const role = useRole();

  if (role === 'member') {
    return (
      <StateMessage
        icon={messageProps.icon}
        layout={messageProps.layout}
        title={formatMessage('familyMode.notShared.title')}
        message={formatMessage('familyMode.notShared.message')}
      />
    );
  }

  return (
    <StateMessage
      {...messageProps}
      action={{
        label: formatMessage('serviceState.addService'),
        icon: Plus,
        onPress: () => router.push({ pathname: '/services', params: { capability } }),
      }}
    />
  );
}
