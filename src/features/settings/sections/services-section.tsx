import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { isSampleService } from '@/connections/sample-profile';
import { useServices } from '@/connections/use-services';
import { ScanCodeRow } from '@/features/scanner/scan-code-row';
import { ServiceRow } from '@/features/services/service-row';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function ServicesSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const services = useServices();

  return (
    <Section
      title={formatMessage('settings.services')}
      detail={services.some(isSampleService) ? formatMessage('shell.sampleProfile') : undefined}
    >
      <ListGroup>
        {services.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            onPress={isSampleService(service) ? undefined : () => router.push(`/services/edit/${service.id}`)}
          />
        ))}
        <ListRow
          leading={<IconTile icon={Plus} tone="accent" size={40} />}
          title={formatMessage('serviceState.addService')}
          titleColor="accent"
          hasChevron={false}
          onPress={() => router.push('/services')}
        />
        <ScanCodeRow titleColor="accent" hasChevron={false} onPress={() => router.push('/scanner')} />
      </ListGroup>
    </Section>
  );
}
