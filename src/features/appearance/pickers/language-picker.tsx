import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';

import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { LOCALE_NAMES, type LocalePreference, LOCALES } from '@/i18n/locales';
import { useI18n } from '@/i18n/use-i18n';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { IconTile } from '@/ui/components/status/icon-tile';

export function LanguagePicker(): ReactNode {
  const { formatMessage } = useI18n();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <ListGroup>
      <PickerRow<LocalePreference>
        leading={<IconTile icon={Languages} />}
        title={formatMessage('settings.language')}
        options={[
          { value: 'system', label: formatMessage('settings.language.system') },
          ...LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] })),
        ]}
        value={settings.locale}
        onChange={(locale) => saveSettings({ locale })}
      />
    </ListGroup>
  );
}
