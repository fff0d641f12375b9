import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Text } from '@/ui/components/text';

export function VersionNote(): ReactNode {
  const { formatMessage } = useI18n();
  const { appVersion } = useRuntime().platform;

  return (
    <Text selectable variant="caption" color="textSecondary" align="center">
      {joinDetails([formatMessage('shell.appName'), formatMessage('settings.version', { version: appVersion })])}
    </Text>
  );
}
