import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';

interface AppLockState {
  isCovered: boolean;
  /** The last prompt failed or was cancelled, and no other opens by itself. */
  canRetry: boolean;
  requestUnlock: () => void;
}

/** Locks at launch and whenever the app leaves the foreground. Prompts once on each return. */
export function useAppLock(): AppLockState {
  const { formatMessage } = useI18n();
  const { deviceSecurity, foregroundMonitor } = useRuntime().platform;
  const isEnabled = useRuntimeState(({ settings }) => settings.isAppLockEnabled);
  const isInForeground = useRuntimeState((state) => state.isInForeground);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInAppSwitcher, setIsInAppSwitcher] = useState(false);
  const { mutate, reset, isIdle, isPending } = useMutation({
    mutationFn: () => deviceSecurity.authenticateUser(formatMessage('appLock.prompt')),
    // `unavailable` unlocks too: only someone who knew the device's passcode can have removed it.
    onSuccess: (result) => setIsLocked(result === 'refused'),
  });

  const handleForegroundChange = useEffectEvent((isNowInForeground: boolean) => {
    // Android's passcode prompt is another activity, which sends the app to the background.
    if (isEnabled && !isNowInForeground && !isPending) {
      Keyboard.dismiss();
      setIsLocked(true);
      reset();
    }
  });

  useEffect(
    () => foregroundMonitor.subscribeToForeground((value) => handleForegroundChange(value)),
    [foregroundMonitor],
  );

  useEffect(
    () => (isEnabled ? deviceSecurity.protectAppSwitcher(setIsInAppSwitcher) : undefined),
    [deviceSecurity, isEnabled],
  );

  useEffect(() => {
    if (isLocked && isInForeground && isIdle) {
      mutate();
    }
  }, [isLocked, isInForeground, isIdle, mutate]);

  return {
    isCovered: isLocked || isInAppSwitcher,
    canRetry: isLocked && !isIdle && !isPending,
    requestUnlock: () => mutate(),
  };
}
