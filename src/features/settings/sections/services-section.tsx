import { difference } from 'es-toolkit/array/difference';
import { type Href, useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';

import { isSampleService } from '@/connections/sample-profile';
import { useServices } from '@/connections/use-services';
import { ServiceRow } from '@/features/services/service-row';
import { useDisconnectedServices } from '@/features/services/use-blocked-services';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ActionRow } from '@/ui/components/lists/action-row';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

/** Keeps the other settings near the top of a phone's screen. */
const COLLAPSED_SERVICE_COUNT = 6;

export function ServicesSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const services = useServices();
  const disconnectedServices = useDisconnectedServices(services);
  const [isExpanded, setIsExpanded] = useState(services.length <= COLLAPSED_SERVICE_COUNT + 1);
  const hiddenServices = isExpanded ? [] : difference(services.slice(COLLAPSED_SERVICE_COUNT), disconnectedServices);

  // The list expands, because a new service appears at its end.
  function startAddingService(href: Href): void {
    setIsExpanded(true);
    router.push(href);
  }

  return (
    <Section
      title={formatMessage('settings.services')}
      detail={services.some(isSampleService) ? formatMessage('shell.sampleProfile') : undefined}
    >
      <ListGroup>
        {difference(services, hiddenServices).map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            onPress={isSampleService(service) ? undefined : () => router.push(`/services/edit/${service.id}`)}
          />
        ))}
        {hiddenServices.length > 0 && (
          <ListRow
            leading={<IconTile icon={ChevronDown} size={40} />}
            title={formatMessage('settings.services.showMore', { count: hiddenServices.length })}
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ActionRow
          hasTile
          icon={Plus}
          title={formatMessage('serviceState.addService')}
          onPress={() => startAddingService('/services')}
        />
        <ActionRow
          hasTile
          icon={ScanLine}
          title={formatMessage('scanner.title')}
          onPress={() => startAddingService('/scanner')}
        />
      </ListGroup>
    </Section>
  );
}
