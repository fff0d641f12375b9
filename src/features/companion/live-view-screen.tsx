import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ComponentType, ReactNode } from 'react';

import type { Service } from '@/database/schema/services';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { LiveViewGate } from './live-view-gate';
import { LIVE_VIEW_ICONS, type LiveView } from './live-views';
import { useLiveEvents } from './use-live-events';
import { useRouteCompanion } from './use-route-companion';

interface LiveViewScreenProps {
  view: LiveView;
  Content: ComponentType<{ service: Service }>;
}

/** Resolves the route's companion, checks the tier, and keeps its event stream open while `Content` is shown. */
export function LiveViewScreen({ view, Content }: LiveViewScreenProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const service = useRouteCompanion();
  const title = formatMessage(`companion.${view}.title`);

  if (!service) {
    return (
      <>
        <ScreenHeader title={title} />
        <ScrollScreen>
          <StateMessage
            icon={LIVE_VIEW_ICONS[view]}
            title={formatMessage('companion.missing.title')}
            message={formatMessage('service.companion.help')}
            action={{ label: formatMessage('scanner.title'), icon: ScanLine, onPress: () => router.push('/scanner') }}
          />
        </ScrollScreen>
      </>
    );
  }
  return (
    <LiveViewGate key={service.id} service={service}>
      <LiveHeader service={service} title={title} />
      <Content service={service} />
    </LiveViewGate>
  );
}

function LiveHeader({ service, title }: { service: Service; title: string }): ReactNode {
  const { formatMessage } = useI18n();
  const isLive = useLiveEvents(service);
  const subtitle = joinDetails([service.name, isLive ? formatMessage('companion.live') : undefined]);
  return <ScreenHeader title={title} subtitle={subtitle} />;
}
