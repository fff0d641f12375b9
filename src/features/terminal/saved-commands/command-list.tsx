import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { reorderSavedCommands } from '@/database/repositories/saved-command-repository';
import type { SavedCommand } from '@/database/schema/saved-commands';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListGroup } from '@/ui/components/lists/list-group';
import { SortableList } from '@/ui/components/lists/sortable-list';
import { useAutoScroll } from '@/ui/components/lists/use-auto-scroll';
import { spacing } from '@/ui/theme/tokens';

import { EditableCommandRow, RunnableCommandRow } from './command-rows';
import { useCommandMutation } from './use-saved-commands';

interface CommandListProps {
  commands: SavedCommand[];
  isEditing: boolean;
  onRun: (command: string) => void;
}

export function CommandList({ commands, isEditing, onRun }: CommandListProps): ReactNode {
  const { formatMessage } = useI18n();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const autoScroll = useAutoScroll(scrollViewRef);
  const reordering = useCommandMutation(reorderSavedCommands);

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm }}
    >
      {commands.length === 0 && (
        <StateMessage
          layout="card"
          icon={SquareTerminal}
          title={formatMessage('savedCommands.empty.title')}
          message={formatMessage('savedCommands.empty.message')}
        />
      )}
      {isEditing ? (
        <SortableList
          items={commands}
          getKey={({ id }) => id}
          autoScroll={autoScroll}
          onReorder={reordering.mutateAsync}
          renderRow={(savedCommand, moveActions) => (
            <EditableCommandRow savedCommand={savedCommand} moveActions={moveActions} />
          )}
        />
      ) : (
        <ListGroup>
          {commands.map((savedCommand) => (
            <RunnableCommandRow key={savedCommand.id} savedCommand={savedCommand} onRun={onRun} />
          ))}
        </ListGroup>
      )}
    </Animated.ScrollView>
  );
}
