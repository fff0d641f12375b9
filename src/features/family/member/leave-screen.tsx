import { useMutation, useQuery } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useMemberName } from '@/connections/use-role';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { formatTimecode } from '@/i18n/formatters/format-timecode';
import { useI18n } from '@/i18n/use-i18n';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useNowMs } from '@/ui/use-now-ms';

import { announcePinError } from '../pin/announce-pin-error';
import { LOCKOUT_DURATION_MS, type LockStatus, readLockStatus } from '../pin/device-lock';
import { PinPrompt } from '../pin/pin-prompt';
import { leaveFamily } from './membership';

export function LeaveScreen(): ReactNode {
  const runtime = useRuntime();
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const memberName = useMemberName() ?? '';
  const nowMs = useNowMs(millisecondsInSecond);
  const { data: status, refetch: refetchStatus } = useQuery({
    queryKey: ['lockStatus'],
    queryFn: () => readLockStatus(runtime),
    gcTime: 0,
  });

  function describeFailures({ failureCount, remainingAttemptCount, lockedUntilMs }: LockStatus): string | undefined {
    if (lockedUntilMs === undefined) {
      return failureCount > 0 ? formatMessage('pin.incorrect', { count: remainingAttemptCount }) : undefined;
    }
    // nowMs can be up to one tick older than the start of the lockout.
    const remainingSec = Math.ceil(Math.min(lockedUntilMs - nowMs, LOCKOUT_DURATION_MS) / millisecondsInSecond);
    return remainingSec > 0 ? formatMessage('pin.locked.message', { time: formatTimecode(remainingSec) }) : undefined;
  }

  async function showRefusal(): Promise<void> {
    const { data: newStatus } = await refetchStatus();
    const message = newStatus && describeFailures(newStatus);
    if (message !== undefined) {
      announcePinError(message);
    }
  }

  const attempt = useMutation({
    mutationFn: (pin: string) => leaveFamily(runtime, pin),
    onSuccess: (isAccepted) => (isAccepted ? undefined : showRefusal()),
    onError: showStorageError,
  });
  const isLockedOut = nowMs < (status?.lockedUntilMs ?? 0);

  return (
    <>
      <ScreenHeader title={formatMessage('familyMode.title')} />
      <PinPrompt
        title={formatMessage(isLockedOut ? 'pin.locked.title' : 'pin.enter')}
        message={formatMessage('familyMode.leave.message', { name: memberName })}
        errorMessage={status && !attempt.isPending ? describeFailures(status) : undefined}
        isDisabled={isLockedOut}
        isBusy={attempt.isPending}
        onSubmit={attempt.mutate}
      />
    </>
  );
}
