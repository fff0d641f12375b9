import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import type { AuthenticationResult } from '@/platform/device-security/device-security';
import { showToast } from '@/ui/components/feedback/show-toast';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { IconTile } from '@/ui/components/status/icon-tile';

/** The lock turns on only after one successful prompt, so that the user cannot lock themselves out. */
export function AppLockRow(): ReactNode {
  const { formatMessage } = useI18n();
  const { deviceSecurity } = useRuntime().platform;
  const { isAppLockEnabled } = useSettings();
  const saveSettings = useSaveSettings();

  function handleResult(result: AuthenticationResult): void {
    if (result === 'authenticated') {
      saveSettings({ isAppLockEnabled: true });
    } else if (result === 'unavailable') {
      showToast({
        kind: 'error',
        title: formatMessage('appLock.unavailable.title'),
        message: formatMessage('appLock.unavailable.message'),
      });
    }
  }

  const { mutate: enableLock, isPending } = useMutation({
    mutationFn: () => deviceSecurity.authenticateUser(formatMessage('appLock.enablePrompt')),
    onSuccess: handleResult,
  });

  return (
    <SwitchRow
      leading={<IconTile icon={ScanFace} />}
      title={formatMessage('appLock.title')}
      subtitle={formatMessage('appLock.detail')}
      value={isAppLockEnabled || isPending}
      onValueChange={(isEnabled) => (isEnabled ? enableLock() : saveSettings({ isAppLockEnabled: false }))}
    />
  );
}
