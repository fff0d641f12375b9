import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useSettings, useUpdateSettings } from '@/connections/use-settings';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { useI18n } from '@/i18n/use-i18n';
import { IconButton } from '@/ui/components/controls/icon-button';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Text } from '@/ui/components/text';
import { blendColors } from '@/ui/theme/color';

import { CommandList } from './command-list';
import { useSavedCommands } from './use-saved-commands';

interface CommandDrawerProps {
  serviceId: string;
  /** Only a drawer at the bottom collapses. */
  placement: 'bottom' | 'side';
  onRun: (command: string) => void;
}

function DrawerToggle({ isExpanded, children }: { isExpanded: boolean; children: ReactNode }): ReactNode {
  const updateSettings = useUpdateSettings();
  const showStorageError = useShowStorageError();

  return (
    <Pressable
      aria-expanded={isExpanded}
      style={styles.titleArea}
      onPress={() => void updateSettings({ isCommandDrawerExpanded: !isExpanded }).catch(showStorageError)}
    >
      {children}
      <Icon icon={isExpanded ? ChevronDown : ChevronUp} size={20} color="textSecondary" />
    </Pressable>
  );
}

export function CommandDrawer({ serviceId, placement, onRun }: CommandDrawerProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { colors, spacing } = useUnistyles().theme;
  const insets = useSafeAreaInsets();
  const commands = useSavedCommands(serviceId);
  const [isEditing, setIsEditing] = useState(false);
  const isAtSide = placement === 'side';
  const isExpanded = useSettings().isCommandDrawerExpanded || isAtSide;
  const canEdit = isExpanded && commands !== undefined && commands.length > 0;
  const backgroundColor = blendColors(colors.surface, colors.background, 0.45);
  const paddingBottom = Math.max(isAtSide ? 0 : insets.bottom, spacing.lg);

  const title = (
    <Text variant="heading" style={styles.title}>
      {formatMessage('savedCommands.title')}
    </Text>
  );

  return (
    <View style={[styles.drawer, styles[placement], { backgroundColor, paddingBottom }]}>
      <View style={styles.header}>
        {isAtSide ? (
          <View style={styles.titleArea}>{title}</View>
        ) : (
          <DrawerToggle isExpanded={isExpanded}>{title}</DrawerToggle>
        )}
        <View style={styles.buttons}>
          {canEdit && (
            <IconButton
              icon={isEditing ? Check : Pencil}
              label={formatMessage(isEditing ? 'common.done' : 'common.edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          )}
          <IconButton
            icon={Plus}
            label={formatMessage('savedCommands.add')}
            onPress={() => router.push({ pathname: '/saved-command', params: { serviceId } })}
          />
        </View>
      </View>
      {isExpanded && commands && <CommandList commands={commands} isEditing={isEditing && canEdit} onRun={onRun} />}
    </View>
  );
}

// Leaves the terminal 80 columns on an 11-inch tablet in landscape.
const SIDE_PANEL_WIDTH = 314;
// The buttons wrap below the title when less than this width would remain.
const MIN_TITLE_WIDTH = 136;

const styles = StyleSheet.create((theme, runtime) => ({
  drawer: { borderCurve: 'continuous', boxShadow: `0 0 0 1px ${theme.colors.surfaceRaised}` },
  bottom: { maxHeight: '50%', borderTopLeftRadius: theme.radii.sheet, borderTopRightRadius: theme.radii.sheet },
  side: {
    width: SIDE_PANEL_WIDTH,
    marginVertical: theme.spacing.sm,
    marginRight: theme.spacing.lg,
    borderRadius: theme.radii.sheet,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.lg,
    paddingHorizontal: theme.spacing.lg,
  },
  titleArea: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TITLE_WIDTH * runtime.fontScale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: theme.sizes.touchTarget,
    paddingLeft: theme.spacing.xs,
  },
  title: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: theme.spacing.sm },
}));
