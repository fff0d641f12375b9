import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';

import type { TerminalSession } from './session/terminal-session';

/** Floats over the terminal while it has a selection. */
export function CopyButton({ session }: { session: TerminalSession }): ReactNode {
  const { formatMessage } = useI18n();
  const hasSelection = useStore(session.store, (state) => state.hasSelection);

  return (
    hasSelection && (
      <View style={styles.corner}>
        <Button
          size="medium"
          icon={Copy}
          label={formatMessage('terminal.copy')}
          onPress={() => session.postToPage({ type: 'copySelection' })}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create((theme) => ({
  corner: { position: 'absolute', top: theme.spacing.sm, right: theme.spacing.lg },
}));
