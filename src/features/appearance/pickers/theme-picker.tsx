import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import { createThemes, type Theme, THEME_NAMES, type ThemePreference } from '@/ui/theme/themes';

import { TILE_SIZE, TilePicker } from './tile-picker';

const THEME_PREFERENCES: ThemePreference[] = ['system', ...THEME_NAMES];

function ThemeSwatch({ colors }: Pick<Theme, 'colors'>): ReactNode {
  return (
    <Svg width={TILE_SIZE} height={TILE_SIZE} viewBox="0 0 56 56">
      <Rect width={56} height={56} fill={colors.background} />
      <Rect transform="translate(8 9)" width={24} height={5} rx={2.5} fill={colors.text} />
      <Rect transform="translate(8 19)" width={38} height={15} rx={5} fill={colors.surfaceFloating} />
      <Circle cx={16} cy={26.5} r={3.5} fill={colors.accent} />
      <Rect transform="translate(23 25)" width={18} height={3} rx={1.5} fill={colors.textSecondary} />
      <Rect transform="translate(8 38)" width={38} height={8} rx={4} fill={colors.accent} />
    </Svg>
  );
}

export function ThemePicker(): ReactNode {
  const { formatMessage } = useI18n();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const themes = createThemes(settings.accent);

  return (
    <TilePicker
      title={formatMessage('settings.theme')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: formatMessage(`settings.theme.${value}`) }))}
      value={settings.theme}
      onChange={(theme) => saveSettings({ theme })}
      renderTile={(preference) => (
        <View aria-hidden style={styles.tile}>
          <ThemeSwatch colors={themes[preference === 'system' ? 'dark' : preference].colors} />
          {preference === 'system' && (
            <View style={styles.leftHalf}>
              <ThemeSwatch colors={themes.light.colors} />
            </View>
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: TILE_SIZE / 4,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: theme.colors.separator,
  },
  leftHalf: { position: 'absolute', width: '50%', overflow: 'hidden' },
}));
