import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';

import { announcePinError } from './announce-pin-error';
import { PinPrompt } from './pin-prompt';

interface NewPinPromptProps {
  /** Says what the PIN is for. */
  message: string;
  /** Resolves to the reason for refusing `pin`, if there is one. */
  validatePin?: (pin: string) => Promise<string | undefined>;
  isSaving: boolean;
  onConfirm: (pin: string) => void;
}

/** Asks for a new PIN twice. */
export function NewPinPrompt({ message, validatePin, isSaving, onConfirm }: NewPinPromptProps): ReactNode {
  const { formatMessage } = useI18n();
  const showStorageError = useShowStorageError();
  const [firstPin, setFirstPin] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function restartEntry(reason: string): void {
    setFirstPin(undefined);
    setErrorMessage(reason);
    announcePinError(reason);
  }

  function confirmPin(pin: string): void {
    if (pin === firstPin) {
      onConfirm(pin);
    } else {
      restartEntry(formatMessage('pin.mismatch'));
    }
  }

  const validation = useMutation({
    mutationFn: async (pin: string) => validatePin?.(pin),
    onSuccess: (reason, pin) => (reason === undefined ? setFirstPin(pin) : restartEntry(reason)),
    onError: showStorageError,
  });

  return firstPin === undefined ? (
    <PinPrompt
      title={formatMessage('pin.choose')}
      message={message}
      errorMessage={errorMessage}
      isBusy={validation.isPending}
      onSubmit={validation.mutate}
    />
  ) : (
    <PinPrompt title={formatMessage('pin.repeat')} message={message} isBusy={isSaving} onSubmit={confirmPin} />
  );
}
