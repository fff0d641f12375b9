import type { Title } from '@media-control/services/model/title';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { requestPermissionsQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { useWriteBlock } from '@/connections/use-service-mutation';
import { useServices } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { getTitleHref } from '@/features/titles/title-link';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';

/** Opens the request sheet without Title Detail. It is drawn over artwork. */
export function RequestShortcut({ title }: { title: Title }): ReactNode {
  const [service] = useServices('requestManager');
  return service && <ServiceRequestShortcut service={service} title={title} />;
}

function ServiceRequestShortcut({ service, title }: { service: Service; title: Title }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const writeBlock = useWriteBlock(service.id);
  const permissions = useServiceQuery(requestPermissionsQuery, { service, parameters: {} }).data;

  return (
    permissions?.canRequest[title.mediaType] && (
      <IconButton
        variant="artwork"
        icon={Plus}
        label={formatMessage('discover.requestTitle', { title: title.name })}
        isDisabled={writeBlock !== undefined}
        onPress={() => router.push(getTitleHref(title, '/title/request'))}
      />
    )
  );
}
