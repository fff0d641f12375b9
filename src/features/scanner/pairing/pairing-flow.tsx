import type { PairingCode } from '@media-control/companion-protocol/pairing-code';
import { useQuery } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { listInsecureOrigins } from '@/features/services/connection-test/connection-settings';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { fetchPairingPreview, getCompanionAddress } from './pair-companion';
import { PairingApproval } from './pairing-approval';
import { PairingFailure } from './pairing-failure';
import { ServerSummary } from './server-summary';
import { usePairCompanion } from './use-pair-companion';

interface PairingFlowProps {
  code: PairingCode;
  onScanAgain: () => void;
}

/** Shows the server and the permissions that `code` offers. Its token is redeemed only after the user approves. */
export function PairingFlow({ code, onScanAgain }: PairingFlowProps): ReactNode {
  const { formatMessage } = useI18n();
  const isInsecure = listInsecureOrigins({ addresses: { remote: getCompanionAddress(code) } }).length > 0;
  const [isInsecureConfirmed, setIsInsecureConfirmed] = useState(false);

  return (
    <>
      <ScreenHeader title={formatMessage('pairing.title')} />
      {isInsecure && !isInsecureConfirmed ? (
        <ScrollScreen>
          <StateMessage
            icon={LockOpen}
            tone="warning"
            title={formatMessage('serviceTest.insecure.title')}
            message={formatMessage('serviceTest.insecure.message', { host: new URL(code.url).host })}
            action={{ label: formatMessage('common.cancel'), onPress: onScanAgain }}
            secondaryAction={{
              label: formatMessage('serviceTest.insecure.confirm'),
              onPress: () => setIsInsecureConfirmed(true),
            }}
          />
        </ScrollScreen>
      ) : (
        <PairingOffer code={code} onScanAgain={onScanAgain} />
      )}
    </>
  );
}

function PairingOffer({ code, onScanAgain }: PairingFlowProps): ReactNode {
  const runtime = useRuntime();
  const address = getCompanionAddress(code);
  const pairing = usePairCompanion(code);
  const preview = useQuery({
    queryKey: ['pairingPreview', code],
    queryFn: () => fetchPairingPreview(runtime, code),
    staleTime: 'static',
    gcTime: 0,
  });
  const error = pairing.error ?? preview.error;

  if (error) {
    const onRetry = pairing.error ? pairing.reset : () => void preview.refetch();
    return (
      <PairingFailure error={error} host={new URL(address.url).host} onRetry={onRetry} onScanAgain={onScanAgain} />
    );
  }
  if (!preview.data) {
    return (
      <ScrollScreen>
        <ServerSummary address={address} isConnected={false} />
        <ListSkeleton leading="tile" rowCount={4} />
      </ScrollScreen>
    );
  }
  return (
    <PairingApproval
      address={address}
      offeredPermissions={preview.data.permissions}
      isPairing={!pairing.isIdle}
      onApprove={pairing.mutate}
    />
  );
}
