import { type ReactNode, useState } from 'react';

import { useRuntime } from '@/connections/runtime-context';
import { useI18n } from '@/i18n/use-i18n';
import { APP_ICON_NAMES, type AppIconName } from '@/platform/app-icons/app-icons';
import { showToast } from '@/ui/components/feedback/show-toast';
import { useConfirm } from '@/ui/components/feedback/use-confirm';

import { AppIconImage } from '../app-icon-image';
import { TILE_SIZE, TilePicker } from './tile-picker';

export function AppIconPicker(): ReactNode {
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const { appIcons } = useRuntime().platform;
  const [selectedName, setSelectedName] = useState(appIcons.getIconName);

  function confirmChange(): Promise<boolean> {
    return confirm({
      title: formatMessage('appearance.icon.confirm.title'),
      message: formatMessage('appearance.icon.confirm.message'),
      confirmLabel: formatMessage('appearance.icon.confirm.action'),
    });
  }

  async function changeIcon(name: AppIconName): Promise<void> {
    if (!appIcons.mayCloseAppOnChange || (await confirmChange())) {
      await appIcons.setIconName(name);
      setSelectedName(name);
    }
  }

  function showError(): void {
    showToast({
      kind: 'error',
      title: formatMessage('appearance.icon.error.title'),
      message: formatMessage('appearance.icon.error.message'),
    });
  }

  if (!appIcons.isSupported) {
    return null;
  }
  return (
    <TilePicker
      title={formatMessage('appearance.icon')}
      options={APP_ICON_NAMES.map((value) => ({ value, label: formatMessage(`appearance.icon.${value}`) }))}
      value={selectedName}
      onChange={(name) => void changeIcon(name).catch(showError)}
      renderTile={(name) => <AppIconImage name={name} size={TILE_SIZE} />}
    />
  );
}
