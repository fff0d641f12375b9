import { useMutation } from '@tanstack/react-query';
import { invariant } from 'es-toolkit/util/invariant';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useServices } from '@/connections/use-services';
import type { AlertPreferences } from '@/database/schema/alerts';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { showToast } from '@/ui/components/feedback/show-toast';

import { useDeliveryStatus } from '../alert-monitor';
import { openPushChannel } from '../delivery/open-push-channel';
import { getFailureMessageId } from '../delivery-banner';

/** Sends an alert through the saved transport, so that its arrival proves the whole path. */
export function TestButton({ preferences }: { preferences: AlertPreferences }): ReactNode {
  const runtime = useRuntime();
  const i18n = useI18n();
  const services = useServices();
  const status = useDeliveryStatus();
  const { formatMessage } = i18n;
  const transport = preferences.transport === 'ntfy' ? 'ntfy' : 'relay';

  const testDelivery = useMutation({
    async mutationFn() {
      const channel = await openPushChannel({ runtime, i18n, preferences, services });
      invariant(channel, 'A test alert requires a companion or an ntfy server');
      await channel.transport.sendTestAlert();
    },
    onSuccess: () => showToast({ kind: 'success', title: formatMessage('alerts.test.sent') }),
    onError: (error) =>
      showToast({
        kind: 'error',
        title: formatMessage('alerts.test.failed'),
        message: formatMessage(getFailureMessageId(transport, error)),
      }),
  });

  return (
    <Button
      variant="secondary"
      icon={Send}
      label={formatMessage('alerts.test.send')}
      isLoading={testDelivery.isPending}
      isDisabled={status.kind === 'noCompanion' || status.kind === 'failing'}
      onPress={() => testDelivery.mutate()}
    />
  );
}
