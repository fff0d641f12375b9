import { type ReactNode, useEffect } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';

import { Text } from '@/ui/components/text';
import type { DialogOptions } from '@/ui/native-views/native-views';

const ACTION_COLORS = { default: 'accent', cancel: 'text', destructive: 'danger' } as const;

interface OpenDialog extends DialogOptions<string> {
  /** `actionId` is absent when the dialog is dismissed. */
  closeDialog: (actionId?: string) => void;
}

const useDialogStore = create<{ dialog?: OpenDialog }>(() => ({}));

function hideDialog(): void {
  useDialogStore.setState({ dialog: undefined });
}

export function showPreviewDialog<Id extends string>(options: DialogOptions<Id>): Promise<Id | undefined> {
  useDialogStore.getState().dialog?.closeDialog();

  return new Promise((resolve) => {
    function closeDialog(actionId?: string): void {
      hideDialog();
      resolve(options.actions.find(({ id }) => id === actionId)?.id);
    }
    useDialogStore.setState({ dialog: { ...options, closeDialog } });
  });
}

export function PreviewDialogHost(): ReactNode {
  const { dialog } = useDialogStore();
  useEffect(() => hideDialog, []);

  if (dialog === undefined) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={() => dialog.closeDialog()}>
      <View style={styles.backdrop}>
        <View role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
          <Text variant="headline">{dialog.title}</Text>
          {dialog.message !== undefined && <Text color="textSecondary">{dialog.message}</Text>}
          <View style={styles.actions}>
            {dialog.actions.map(({ id, label, style = 'default' }) => (
              <Pressable key={id} role="button" style={styles.action} onPress={() => dialog.closeDialog(id)}>
                <Text variant="headline" color={ACTION_COLORS[style]} style={styles.actionLabel}>
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.colors.overlay },
  dialog: {
    width: 300,
    gap: theme.spacing.sm,
    padding: 20,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  actions: { flexDirection: 'column-reverse', gap: theme.spacing.sm, marginTop: theme.spacing.md },
  action: { padding: 13, borderRadius: theme.spacing.xl, backgroundColor: theme.colors.surfaceRaised },
  actionLabel: { textAlign: 'center' },
}));
