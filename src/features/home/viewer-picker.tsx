import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRuntime } from '@/connections/runtime-context';
import { selectViewer } from '@/connections/service-actions';
import { useMemberName } from '@/connections/use-role';
import { useShowStorageError } from '@/features/settings/use-show-storage-error';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Avatar } from '@/ui/components/media/avatar';
import { Text } from '@/ui/components/text';
import { playSelectionHaptic } from '@/ui/haptics';
import { useNativeViews } from '@/ui/native-views/native-views';

import { getViewerName, type ViewerChoice } from './use-viewer-choices';

// The height of the native bar does not grow with the text.
const MAX_FONT_SCALE = 1.3;
const MAX_NAME_WIDTH = 88;

interface ViewerPickerProps {
  choices: ViewerChoice[];
  variant: 'artwork' | 'surface';
  /** Shows only the avatar. */
  isCompact?: boolean;
}

/** Names the viewer whose progress Home shows. The owner can switch when a server has more than one. */
export function ViewerPicker({ choices, variant, isCompact = false }: ViewerPickerProps): ReactNode {
  const runtime = useRuntime();
  const { Menu } = useNativeViews();
  const { formatMessage } = useI18n();

  const showStorageError = useShowStorageError();
  const memberName = useMemberName();
  const switchableChoices = memberName === undefined ? choices.filter(({ viewers }) => viewers.length > 1) : [];
  const name = memberName ?? getViewerName(choices);
  if (name === undefined) {
    return null;
  }

  const items = switchableChoices.flatMap(({ service, viewers, selectedViewer }) =>
    viewers.map((viewer) => ({
      label: switchableChoices.length > 1 ? joinDetails([viewer.name, service.name]) : viewer.name,
      isSelected: viewer === selectedViewer,
      onSelect: () => {
        playSelectionHaptic();
        selectViewer(runtime, service.id, viewer.id).catch(showStorageError);
      },
    })),
  );
  const hasMenu = items.length > 0;
  const label = formatMessage('home.viewer', { name });
  const color = variant === 'artwork' ? 'onArtwork' : 'text';
  const pill = isCompact ? (
    <View style={[styles.pill, styles[variant], styles.compact]}>
      <Avatar name={name} />
    </View>
  ) : (
    <View style={[styles.pill, styles[variant]]}>
      <Avatar name={name} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
    </View>
  );

  return hasMenu ? (
    <Menu label={label} items={items}>
      {pill}
    </Menu>
  ) : (
    <View accessible aria-label={label}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: theme.sizes.touchTarget,
    paddingLeft: 6,
    paddingRight: theme.spacing.md,
    borderWidth: 1,
    borderRadius: theme.radii.pill,
  },
  artwork: { backgroundColor: theme.colors.artworkControl, borderColor: theme.colors.artworkBorder },
  surface: { backgroundColor: theme.colors.surface, borderColor: theme.colors.surface },
  compact: { paddingRight: 6 },
  name: { maxWidth: MAX_NAME_WIDTH },
}));
