import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useWriteBlock } from '@/connections/use-service-mutation';
import { useSettings, useUpdateSettings } from '@/connections/use-settings';
import type { Service } from '@/database/schema/services';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import type { MessageId } from '@/i18n/catalog';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import type { MenuItem } from '@/ui/native-views/native-views';
import { ScreenHeader } from '@/ui/navigation/screen-header';

import { BackButton } from './back-button';
import type { ShellState } from './session/session-state';
import type { TerminalSession } from './session/terminal-session';

const MIN_FONT_SIZE = 8;
const MAX_FONT_SIZE = 24;
const FONT_SIZE_STEP = 2;

function getSubtitleId(shell: ShellState, isBlocked: boolean): MessageId {
  if (shell.status === 'connected') {
    return `terminal.status.${shell.kind}`;
  }
  const hasEnded = shell.status === 'disconnected' || shell.status === 'hostKeyChanged';
  return hasEnded || isBlocked ? 'terminal.status.disconnected' : 'terminal.status.connecting';
}

export function TerminalHeader({ service, session }: { service: Service; session: TerminalSession }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { terminalFontSize } = useSettings();
  const updateSettings = useUpdateSettings();
  const showStorageError = useShowStorageError();
  const isBlocked = useWriteBlock(service.id) !== undefined;
  const shell = useStore(session.store, (state) => state.shell);
  const isConnected = shell.status === 'connected';
  const isOutputVisible = isConnected || (shell.status === 'disconnected' && shell.wasConnected);

  function createFontSizeItem(labelId: MessageId, fontSize: number): MenuItem {
    return {
      label: formatMessage(labelId),
      isDisabled: fontSize < MIN_FONT_SIZE || fontSize > MAX_FONT_SIZE,
      onSelect: () => void updateSettings({ terminalFontSize: fontSize }).catch(showStorageError),
    };
  }

  const items: MenuItem[] = [
    { label: formatMessage('terminal.paste'), isDisabled: !isConnected, onSelect: () => void session.pasteClipboard() },
    {
      label: formatMessage('terminal.selectAll'),
      isDisabled: !isOutputVisible,
      onSelect: () => session.postToPage({ type: 'selectAll' }),
    },
    createFontSizeItem('terminal.largerText', terminalFontSize + FONT_SIZE_STEP),
    createFontSizeItem('terminal.smallerText', terminalFontSize - FONT_SIZE_STEP),
    { label: formatMessage('terminal.openSettings'), onSelect: () => router.push(`/services/edit/${service.id}`) },
    {
      label: formatMessage('terminal.disconnect'),
      isDestructive: true,
      isDisabled: !isConnected,
      onSelect: session.disconnect,
    },
  ];

  return (
    <ScreenHeader
      title={service.name}
      subtitle={formatMessage(getSubtitleId(shell, isBlocked))}
      leading={<BackButton />}
      trailing={<MenuButton label={formatMessage('common.moreActions')} items={items} />}
    />
  );
}
