import { useRouter } from 'expo-router';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import Pointer from 'lucide-react-native/icons/pointer';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { PickerRow } from '@/ui/components/lists/picker-row';
import { IconTile } from '@/ui/components/status/icon-tile';
import { useIsWide } from '@/ui/theme/use-is-wide';

const EDITORS = [
  { href: '/settings/home-rows', icon: Rows3, titleId: 'appearance.rows' },
  { href: '/settings/shortcuts', icon: Zap, titleId: 'appearance.shortcuts' },
  { href: '/settings/tabs', icon: PanelBottom, titleId: 'appearance.tabs' },
] as const;

const CORNER_BUTTON_VALUES = ['off', 'left', 'right'] as const;

export function LayoutSection(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Section title={formatMessage('appearance.layout')}>
      <ListGroup>
        {EDITORS.map(({ href, icon, titleId }) => (
          <ListRow
            key={href}
            leading={<IconTile icon={icon} />}
            title={formatMessage(titleId)}
            onPress={() => router.push(href)}
          />
        ))}
        <PickerRow
          leading={<IconTile icon={Pointer} />}
          title={formatMessage('appearance.cornerButton')}
          options={CORNER_BUTTON_VALUES.map((value) => ({
            value,
            label: formatMessage(`appearance.cornerButton.${value}`),
          }))}
          value={settings.cornerButton}
          onChange={(cornerButton) => saveSettings({ cornerButton })}
        />
      </ListGroup>
      <Footnote>{formatMessage(isWide ? 'appearance.layout.wideNote' : 'appearance.cornerButton.note')}</Footnote>
    </Section>
  );
}
