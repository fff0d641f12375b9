import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { IconButton } from '@/ui/components/controls/icon-button';
import { SearchField } from '@/ui/components/fields/search-field';
import { spacing } from '@/ui/theme/tokens';

interface LogToolbarProps {
  banner: ReactNode;
  query: string;
  isFollowing: boolean;
  onQueryChange: (query: string) => void;
  onPause: () => void;
  onFollow: () => void;
}

/** Grows by the keyboard's height, so the list above it shrinks and its last line stays in view. */
export function LogToolbar({
  banner,
  query,
  isFollowing,
  onQueryChange,
  onPause,
  onFollow,
}: LogToolbarProps): ReactNode {
  const { formatMessage } = useI18n();
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight + spacing.md);

  return (
    <View style={[styles.toolbar, { paddingBottom }]}>
      {banner}
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            placeholder={formatMessage('containers.log.search')}
            value={query}
            onChangeText={onQueryChange}
          />
        </View>
        {isFollowing ? (
          <IconButton icon={Pause} label={formatMessage('containers.log.pause')} onPress={onPause} />
        ) : (
          <Button
            size="medium"
            icon={ArrowDownToLine}
            label={formatMessage('containers.log.follow')}
            onPress={onFollow}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    gap: theme.spacing.md,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.screenInset,
    borderTopWidth: 1,
    borderTopColor: theme.colors.separator,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  search: { flex: 1 },
}));
