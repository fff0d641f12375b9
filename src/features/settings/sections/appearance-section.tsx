import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { useSettings, useUpdateSettings } from '@/connections/use-settings';
import { LOCALE_NAMES, type LocalePreference, LOCALES } from '@/i18n/locales';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { ListGroup } from '@/ui/components/lists/list-group';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import type { ThemePreference } from '@/ui/theme/themes';

import { useShowStorageError } from '../use-show-storage-error';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark', 'black'];

export function AppearanceSection(): ReactNode {
  const { formatMessage } = useI18n();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showStorageError = useShowStorageError();

  return (
    <Section title={formatMessage('settings.appearance')}>
      <ListGroup>
        <PickerRow
          leading={<IconTile icon={SunMoon} />}
          title={formatMessage('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: formatMessage(`settings.theme.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => void updateSettings({ theme }).catch(showStorageError)}
        />
        <PickerRow<LocalePreference>
          leading={<IconTile icon={Languages} />}
          title={formatMessage('settings.language')}
          options={[
            { value: 'system', label: formatMessage('settings.language.system') },
            ...LOCALES.map((value) => ({ value, label: LOCALE_NAMES[value] })),
          ]}
          value={settings.locale}
          onChange={(locale) => void updateSettings({ locale }).catch(showStorageError)}
        />
      </ListGroup>
    </Section>
  );
}
