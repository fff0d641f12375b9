import type { CapabilityName } from '@media-control/services/model/capabilities';
import { invariant } from 'es-toolkit/util/invariant';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { COLLECTIONS } from '@/features/library/collections';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { NoServiceBody } from './no-service-body';
import { listSectionServices } from './section-services';
import { COMMAND_SECTIONS } from './sections';
import { ServiceSwitcher } from './service-switcher';

export interface CapabilityContentProps {
  service: Service;
  /** For the content's `ScreenHeader`. */
  title: string;
  /** Belongs first in the content's scroll view. It renders nothing while only one service has the capability. */
  switcher: ReactNode;
}

interface CapabilityScreenProps {
  capability: CapabilityName;
  /** Mounted afresh for each service. */
  Content: ComponentType<CapabilityContentProps>;
}

/** Shows `Content` for the service that the `serviceId` parameter names, or else for the first that has `capability`. */
export function CapabilityScreen({ capability, Content }: CapabilityScreenProps): ReactNode {
  const { formatMessage } = useI18n();
  const { serviceId } = useLocalSearchParams<{ serviceId?: string }>();
  const services = listSectionServices(useServices(), capability);
  const service = services.find(({ id }) => id === serviceId) ?? services[0];
  const entry = [...COMMAND_SECTIONS, ...COLLECTIONS].find((candidate) => candidate.capability === capability);
  invariant(entry, `Neither COMMAND_SECTIONS nor COLLECTIONS has an entry for capability ${capability}`);
  const title = formatMessage(entry.titleId);

  if (!service) {
    return (
      <>
        <ScreenHeader variant="topLevel" title={title} />
        <NoServiceBody section={entry} />
      </>
    );
  }

  const switcher = services.length > 1 && <ServiceSwitcher services={services} selectedId={service.id} />;
  return <Content key={service.id} service={service} title={title} switcher={switcher} />;
}
