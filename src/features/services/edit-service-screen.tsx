import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ServerOff from 'lucide-react-native/icons/server-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';

import { isSampleService } from '@/connections/sample-profile';
import { useConnectionSummary, useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { createSavedFormValues } from './form/form-values';
import { ServiceForm } from './form/service-form';
import { SshForm } from './ssh-form/ssh-form';
import { useServiceSecrets } from './use-service-secrets';

function NotEditableMessage({ cause }: { cause: 'missing' | 'sample' }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();

  return (
    <ScrollScreen>
      <StateMessage
        icon={cause === 'sample' ? Sparkles : ServerOff}
        title={formatMessage(`serviceForm.${cause}.title`)}
        message={formatMessage(`serviceForm.${cause}.message`)}
        action={{
          label: formatMessage('serviceState.addService'),
          icon: Plus,
          onPress: () => router.replace('/services'),
        }}
      />
    </ScrollScreen>
  );
}

function SavedServiceForm({ service }: { service: Service }): ReactNode {
  const summary = useConnectionSummary(service.id);
  const secretsQuery = useServiceSecrets(service);

  if (secretsQuery.isPending) {
    return (
      <ScrollScreen>
        <ListSkeleton rowCount={1} leading="tile" />
        <ListSkeleton leading="none" />
      </ScrollScreen>
    );
  }
  if (service.type === 'ssh') {
    return <SshForm editedService={service} secrets={secretsQuery.data ?? undefined} />;
  }

  // Secrets that are gone or unreadable leave their fields empty, to be entered again.
  const initialValues = createSavedFormValues(service, secretsQuery.data ?? { credentials: {} });
  return <ServiceForm type={service.type} initialValues={initialValues} editedService={service} summary={summary} />;
}

function ServiceEditor({ serviceId }: { serviceId: string }): ReactNode {
  // The service as it was on opening, so that saving or removing it does not redraw the form while the modal closes.
  const [service] = useState(useService(serviceId));

  if (!service) {
    return <NotEditableMessage cause="missing" />;
  }
  return isSampleService(service) ? <NotEditableMessage cause="sample" /> : <SavedServiceForm service={service} />;
}

export function EditServiceScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();

  return (
    <>
      <ScreenHeader title={formatMessage('serviceForm.editTitle')} />
      <ServiceEditor key={serviceId} serviceId={serviceId} />
    </>
  );
}
