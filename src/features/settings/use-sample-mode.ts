import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { enterSampleMode, leaveSampleMode } from '@/connections/profile-actions';
import { useRuntime } from '@/connections/runtime-context';
import { useActiveProfile } from '@/connections/use-active-profile';

import { useShowStorageError } from './use-show-storage-error';

interface SampleMode {
  isSample: boolean;
  isSwitching: boolean;
  /** Switches the profile and closes the screens above the tabs, which showed the previous one. */
  toggleSampleMode: () => void;
}

export function useSampleMode(): SampleMode {
  const runtime = useRuntime();
  const router = useRouter();
  const showStorageError = useShowStorageError();
  const isSample = useActiveProfile()?.isSample ?? false;
  const { mutate, isPending } = useMutation({
    mutationFn: () => (isSample ? leaveSampleMode(runtime) : enterSampleMode(runtime)),
    onError: showStorageError,
  });

  function toggleSampleMode(): void {
    if (router.canDismiss()) {
      router.dismissAll();
    }
    mutate();
  }

  return { isSample, isSwitching: isPending, toggleSampleMode };
}
