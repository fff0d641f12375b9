import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useSettings } from '@/connections/use-settings';
import { useSaveSettings } from '@/features/settings/use-save-settings';
import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { Section } from '@/ui/components/layout/section';
import { playSelectionHaptic } from '@/ui/haptics';
import { ACCENT_NAMES, type AccentName, accents } from '@/ui/theme/palettes';

export function AccentPicker(): ReactNode {
  const { formatMessage } = useI18n();
  const { accent } = useSettings();
  const saveSettings = useSaveSettings();
  const colorScheme = useUnistyles().theme.isDark ? 'dark' : 'light';
  const title = formatMessage('appearance.accent');

  function selectAccent(name: AccentName): void {
    playSelectionHaptic();
    saveSettings({ accent: name });
  }

  return (
    <Section title={title} detail={formatMessage(`appearance.accent.${accent}`)}>
      <Card role="radiogroup" aria-label={title} isPadded={false} style={styles.card}>
        {ACCENT_NAMES.map((name) => (
          <Pressable
            key={name}
            role="radio"
            aria-label={formatMessage(`appearance.accent.${name}`)}
            aria-checked={name === accent}
            style={styles.option}
            onPress={() => selectAccent(name)}
          >
            <View style={[styles.swatch, { backgroundColor: accents[name][colorScheme] }]}>
              {name === accent && <Icon icon={Check} strokeWidth={3} color="onAccent" />}
            </View>
          </Pressable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: theme.spacing.sm },
  // Five options fit a line.
  option: { flexBasis: '18%', flexGrow: 1, alignItems: 'center', paddingVertical: 7 },
  swatch: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.pill },
}));
