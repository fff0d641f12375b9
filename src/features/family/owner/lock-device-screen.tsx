import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { createInvite } from '../invite/create-invite';
import { joinFamily } from '../member/membership';
import { NewPinPrompt } from '../pin/new-pin-prompt';
import { hashPin, verifyPin } from '../pin/pin-hash';
import { MemberLoader, type MemberProps } from './member-loader';

/** The owner's device joins the family as `member`, with a PIN whose hash is in no shared invite. */
function DevicePinPrompt({ family, member }: MemberProps): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const { cryptography } = runtime.platform;
  const locking = useMutation({
    mutationFn: async (pin: string) =>
      joinFamily(runtime, createInvite(family, member, await hashPin(cryptography, pin))),
    onError: showStorageError,
  });

  /** Anyone with an invite can guess the family PIN offline, so it must not protect the owner's credentials. */
  async function refuseFamilyPin(pin: string): Promise<string | undefined> {
    const { pinHash } = family.secrets;
    const isFamilyPin = pinHash !== undefined && (await verifyPin(cryptography, pin, pinHash));
    return isFamilyPin ? formatMessage('family.device.pin.reused') : undefined;
  }

  return (
    <NewPinPrompt
      message={formatMessage('family.device.pin.message')}
      validatePin={refuseFamilyPin}
      isSaving={locking.isPending}
      onConfirm={locking.mutate}
    />
  );
}

export function LockDeviceScreen(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <>
      <ScreenHeader title={formatMessage('family.device.pin')} />
      <MemberLoader Content={DevicePinPrompt} />
    </>
  );
}
