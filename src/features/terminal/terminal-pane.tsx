import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Service } from '@/database/schema/services';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';

import { CopyButton } from './copy-button';
import { KeyRow } from './key-row';
import { CommandDrawer } from './saved-commands/command-drawer';
import { useTerminalSession } from './session/use-terminal-session';
import { StatusPanel } from './status/status-panel';
import { TerminalHeader } from './terminal-header';
import { TerminalPage } from './terminal-page';

/** One service's shell. While another is selected, it keeps its page and its size but draws nothing. */
export function TerminalPane({ service, isSelected }: { service: Service; isSelected: boolean }): ReactNode {
  const session = useTerminalSession(service, isSelected);
  const isConnected = useStore(session.store, ({ shell }) => shell.status === 'connected');
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const insets = useSafeAreaInsets();
  const hasSidePanel = useHasDetailPane();
  const hasControls = isSelected && isConnected;
  const hasDrawer = hasControls && !hasSidePanel && keyboardHeight === 0;
  const paddingBottom = hasDrawer ? 0 : Math.max(keyboardHeight, insets.bottom);
  const runCommand = (command: string): void => session.postToPage({ type: 'runCommand', command });

  return (
    <View aria-hidden={!isSelected} style={[styles.pane, { paddingBottom }, !isSelected && styles.hidden]}>
      {isSelected && <TerminalHeader service={service} session={session} />}
      <View style={styles.fill}>
        <View style={styles.fill}>
          <TerminalPage session={session} />
          <CopyButton session={session} />
        </View>
        {isSelected && <StatusPanel service={service} session={session} />}
        {hasControls && <KeyRow session={session} isKeyboardOpen={keyboardHeight > 0} />}
        {hasDrawer && <CommandDrawer serviceId={service.id} placement="bottom" onRun={runCommand} />}
      </View>
      {hasControls && hasSidePanel && <CommandDrawer serviceId={service.id} placement="side" onRun={runCommand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { position: 'absolute', inset: 0, flexDirection: 'row' },
  // With `display: 'none'`, React Native would destroy the native web view.
  hidden: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  fill: { flex: 1 },
});
