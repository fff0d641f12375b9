import { useRouter } from 'expo-router';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { deleteSavedCommand } from '@/database/repositories/saved-command-repository';
import type { SavedCommand } from '@/database/schema/saved-commands';
import { useI18n } from '@/i18n/use-i18n';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { Pressable } from '@/ui/components/controls/pressable';
import { useConfirm } from '@/ui/components/feedback/use-confirm';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import type { MenuItem } from '@/ui/native-views/native-views';

import { useCommandMutation } from './use-saved-commands';

/** The command wraps and is never truncated, because one press runs it. */
function CommandText({ savedCommand: { name, command } }: { savedCommand: SavedCommand }): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="headline">{name}</Text>
      <Text variant="code" color="textSecondary" style={styles.command}>
        {command}
      </Text>
    </View>
  );
}

interface RunnableCommandRowProps {
  savedCommand: SavedCommand;
  onRun: (command: string) => void;
}

export function RunnableCommandRow({ savedCommand, onRun }: RunnableCommandRowProps): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <Pressable
      feedback="highlight"
      accessibilityHint={formatMessage('savedCommands.runHint')}
      style={styles.row}
      onPress={() => onRun(savedCommand.command)}
    >
      <CommandText savedCommand={savedCommand} />
      <Icon icon={CornerDownLeft} size={20} color="accent" />
    </Pressable>
  );
}

interface EditableCommandRowProps {
  savedCommand: SavedCommand;
  moveActions: MenuItem[];
}

export function EditableCommandRow({ savedCommand, moveActions }: EditableCommandRowProps): ReactNode {
  const router = useRouter();
  const confirm = useConfirm();
  const { formatMessage } = useI18n();
  const deletion = useCommandMutation(deleteSavedCommand);
  const { id: commandId, serviceId, name, command } = savedCommand;

  function openEditor(): void {
    router.push({ pathname: '/saved-command', params: { serviceId, commandId } });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: formatMessage('savedCommands.deleteQuestion', { name }),
      message: command,
      confirmLabel: formatMessage('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(commandId);
    }
  }

  return (
    <View style={styles.editableRow}>
      <Pressable style={[styles.row, styles.editableContent]} onPress={openEditor}>
        <CommandText savedCommand={savedCommand} />
      </Pressable>
      <MenuButton
        variant="plain"
        label={formatMessage('common.actionsFor', { name })}
        items={[
          { label: formatMessage('common.edit'), onSelect: openEditor },
          ...moveActions,
          { label: formatMessage('common.delete'), isDestructive: true, onSelect: () => void confirmDeletion() },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.lg,
    paddingVertical: 10,
  },
  editableRow: { flexDirection: 'row', alignItems: 'center', paddingRight: theme.spacing.xs },
  editableContent: { flex: 1, paddingRight: 0 },
  text: { flex: 1, gap: theme.spacing.xxs },
  command: { fontVariant: ['no-contextual'] },
}));
