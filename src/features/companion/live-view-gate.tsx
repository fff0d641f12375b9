import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { areLiveViewsLocked } from '@/connections/companion-service';
import { useRuntimeState } from '@/connections/runtime-context';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LockedIllustration } from './locked-illustration';

interface LiveViewGateProps {
  service: Service;
  /** Keeps the other container hosts within reach. */
  switcher?: ReactNode;
  children: ReactNode;
}

/** Replaces a screen with the locked state while `service` is a companion and the tier is free. */
export function LiveViewGate({ service, switcher, children }: LiveViewGateProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isLocked = useRuntimeState((state) => areLiveViewsLocked(state, service));

  if (!isLocked) {
    return children;
  }
  return (
    <>
      <ScreenHeader variant="topLevel" title={formatMessage('command.containers.title')} subtitle={service.name} />
      <ScrollScreen width="full">
        {switcher}
        <StateMessage
          icon={Lock}
          illustration={<LockedIllustration />}
          title={formatMessage('companion.locked.title')}
          message={formatMessage('companion.locked.message')}
          action={{
            label: formatMessage('companion.locked.unlock'),
            onPress: () => router.push('/paywall?feature=liveViews'),
          }}
          secondaryAction={{
            label: formatMessage('discovery.title'),
            onPress: () => router.push({ pathname: '/scanner/import', params: { serviceId: service.id } }),
          }}
        />
      </ScrollScreen>
    </>
  );
}
