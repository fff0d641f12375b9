import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit/array/xor';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import type { AlertPreferences } from '@/database/schema/alerts';
import { useShowWriteError } from '@/features/service-state/use-show-write-error';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { ServiceLogo } from '@/features/services/service-logo';
import { useBlockedService } from '@/features/services/use-blocked-services';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { Text } from '@/ui/components/text';
import { Sheet } from '@/ui/navigation/sheet';

import { findPublisherCapability, findRelayService, isWatchable } from '../delivery/alert-services';
import { useAlertPreferences, useRelaySubscription } from '../queries';
import { connectServices } from './connect-services';
import { SourceResults } from './source-results';

export function AlertSourcesSheet(): ReactNode {
  const preferences = useAlertPreferences();
  return preferences && <SourcePicker preferences={preferences} />;
}

/** Asks for the user's approval, and then shows what was done in each service. */
function SourcePicker({ preferences }: { preferences: AlertPreferences }): ReactNode {
  const router = useRouter();
  const runtime = useRuntime();
  const i18n = useI18n();
  const services = useServices();
  const showWriteError = useShowWriteError();
  const relayService = findRelayService(services);
  const sharedIds = useRelaySubscription(relayService)?.sharedServiceIds ?? [];
  const [selectionOverride, setSelectionOverride] = useState<string[]>();
  const { formatMessage } = i18n;

  const candidates = services.filter((service) =>
    relayService ? isWatchable(service) : preferences.transport === 'ntfy' && findPublisherCapability(service),
  );
  const selectedIds = selectionOverride ?? (sharedIds.length > 0 ? sharedIds : candidates.map(({ id }) => id));
  const selectedServices = candidates.filter(({ id }) => selectedIds.includes(id));
  const isRevoking = selectedServices.length === 0 && sharedIds.length > 0;
  const recipients = relayService ? [relayService] : selectedServices;
  const blockedService = useBlockedService(recipients);
  const destination = relayService ? 'relay' : 'ntfy';
  const title = formatMessage('alerts.sources');

  const connection = useMutation({
    mutationFn: () => connectServices({ runtime, i18n, preferences, services }, selectedServices),
    onError: (error) => relayService && showWriteError(relayService, error),
  });

  if (connection.data?.length) {
    return (
      <Sheet title={title} footer={<Button label={formatMessage('common.done')} onPress={() => router.back()} />}>
        <SourceResults results={connection.data} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      footer={
        <Button
          variant={isRevoking ? 'destructive' : 'primary'}
          label={formatMessage(isRevoking ? 'alerts.sources.revoke' : `alerts.sources.${destination}.action`)}
          isLoading={connection.isPending}
          isDisabled={blockedService !== undefined || (selectedServices.length === 0 && !isRevoking)}
          onPress={() => connection.mutate(undefined, { onSuccess: isRevoking ? () => router.back() : undefined })}
        />
      }
    >
      <Text variant="paragraph" color="textSecondary">
        {formatMessage(candidates.length > 0 ? `alerts.sources.${destination}.consent` : 'alerts.sources.empty')}
      </Text>
      <ListGroup>
        {candidates.map(({ id, type, name }) => (
          <SwitchRow
            key={id}
            leading={<ServiceLogo type={type} size={34} />}
            title={name}
            value={selectedIds.includes(id)}
            isDisabled={connection.isPending}
            onValueChange={() => setSelectionOverride(xor(selectedIds, [id]))}
          />
        ))}
      </ListGroup>
      {blockedService && <WriteBlockNote service={blockedService} />}
    </Sheet>
  );
}
