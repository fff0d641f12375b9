import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import type { LayoutEntry } from '@/database/settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { MenuButton } from '@/ui/components/controls/menu-button';
import { Icon, type IconComponent } from '@/ui/components/icon';
import { Columns } from '@/ui/components/layout/columns';
import { useHasColumns } from '@/ui/components/layout/use-has-columns';
import { Footnote } from '@/ui/components/lists/footnote';
import { SortableList } from '@/ui/components/lists/sortable-list';
import { useAutoScroll } from '@/ui/components/lists/use-auto-scroll';
import { Text } from '@/ui/components/text';
import { type MenuItem, useNativeViews } from '@/ui/native-views/native-views';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';
import { spacing } from '@/ui/theme/tokens';

import { HomePreview } from '../preview/home-preview';
import type { LayoutSetting } from './use-layout';

interface EditorItem extends LayoutEntry {
  name: string;
  icon?: IconComponent;
  /** The switch cannot be changed. */
  isLocked?: boolean;
}

interface LayoutEditorProps {
  setting: LayoutSetting;
  title: string;
  note: string;
  items: EditorItem[];
}

/** A screen on which the user orders and switches `items`. */
export function LayoutEditor({ setting, title, note, items }: LayoutEditorProps): ReactNode {
  const { Switch } = useNativeViews();
  const { formatMessage } = useI18n();
  const saveSettings = useSaveSettings();
  const hasColumns = useHasColumns();
  const isEdited = useSettings()[setting].length > 0;
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const autoScroll = useAutoScroll(scrollViewRef);
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps({ width: 'full' });

  function saveLayout(entries: LayoutEntry[]): void {
    saveSettings({ [setting]: entries.map(({ id, isVisible }) => ({ id, isVisible })) });
  }

  function setVisibility(id: string, isVisible: boolean): void {
    saveLayout(items.map((item) => (item.id === id ? { id, isVisible } : item)));
  }

  function renderRow({ id, name, icon, isVisible, isLocked }: EditorItem, moveActions: MenuItem[]): ReactNode {
    return (
      <View style={styles.row}>
        {icon && <Icon icon={icon} size={18} color={isVisible ? 'accent' : 'textSecondary'} />}
        <Text variant="bodyLarge" color={isVisible ? 'text' : 'textSecondary'} style={styles.name}>
          {name}
        </Text>
        <Switch
          label={name}
          value={isVisible}
          isDisabled={isLocked}
          onValueChange={(value) => setVisibility(id, value)}
        />
        <MenuButton variant="plain" label={formatMessage('appearance.layout.move', { name })} items={moveActions} />
      </View>
    );
  }

  return (
    <>
      <ScreenHeader title={title} />
      <Animated.ScrollView
        {...scrollProps}
        ref={scrollViewRef}
        scrollToOverflowEnabled
        contentContainerStyle={[contentContainerStyle, { gap: spacing.md }]}
      >
        <Columns
          primary={
            <>
              <HomePreview alwaysShowsTabs={setting === 'tabLayout'} isCropped={!hasColumns} />
              <Footnote>{note}</Footnote>
            </>
          }
          secondary={
            <>
              <SortableList
                items={items}
                getKey={({ id }) => id}
                autoScroll={autoScroll}
                onReorder={saveLayout}
                renderRow={renderRow}
              />
              {isEdited && (
                <Button
                  variant="plain"
                  label={formatMessage('appearance.layout.reset')}
                  onPress={() => saveLayout([])}
                />
              )}
            </>
          }
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    minHeight: theme.sizes.row,
    paddingLeft: theme.spacing.md,
    paddingRight: theme.spacing.xs,
  },
  name: { flex: 1, paddingLeft: theme.spacing.xs, paddingVertical: theme.spacing.sm },
}));
