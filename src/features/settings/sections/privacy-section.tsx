import Bug from 'lucide-react-native/icons/bug';
import type { ReactNode } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useSettings } from '@/connections/use-settings';
import { AppLockRow } from '@/features/app-lock/app-lock-row';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SwitchRow } from '@/ui/components/lists/switch-row';
import { IconTile } from '@/ui/components/status/icon-tile';

import { useSaveSettings } from '../use-save-settings';

export function PrivacySection(): ReactNode {
  const { formatMessage } = useI18n();
  const { crashReporter } = useRuntime().platform;
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Section title={formatMessage('privacy.title')}>
      <ListGroup>
        <AppLockRow />
        {crashReporter && (
          <SwitchRow
            leading={<IconTile icon={Bug} />}
            title={formatMessage('privacy.crashReports')}
            subtitle={formatMessage('privacy.crashReports.detail')}
            value={settings.isCrashReportingEnabled}
            onValueChange={(isCrashReportingEnabled) => saveSettings({ isCrashReportingEnabled })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
