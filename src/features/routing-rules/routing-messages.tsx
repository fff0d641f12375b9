import { type Href, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';

import { NoServiceMessage } from '@/features/service-state/no-service-message';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';
import { StateMessage } from '@/ui/components/feedback/state-message';

import { RoutingIllustration } from './routing-illustration';

const PAYWALL_HREF: Href = { pathname: '/paywall', params: { feature: 'routingRules' } };

export function LockedMessage(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <StateMessage
      icon={Lock}
      illustration={<RoutingIllustration />}
      title={formatMessage('routing.introduction.title')}
      message={formatMessage('routing.locked.message')}
      action={{ label: formatMessage('routing.locked.action'), icon: Lock, onPress: () => router.push(PAYWALL_HREF) }}
    />
  );
}

/** Explains why the stored rules are not applied. */
export function LockedBanner(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <Banner
      icon={Lock}
      tone="accent"
      title={formatMessage('routing.paused.title')}
      message={formatMessage('routing.paused.message')}
      onPress={() => router.push(PAYWALL_HREF)}
    />
  );
}

export function NoRequestManagerMessage({ layout }: { layout?: 'card' }): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <NoServiceMessage
      capability="requestManager"
      layout={layout}
      icon={Split}
      title={formatMessage('routing.noService.title')}
      message={formatMessage('routing.noService.message')}
    />
  );
}
