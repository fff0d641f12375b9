import { difference } from 'es-toolkit/array/difference';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useI18n } from '@/i18n/use-i18n';
import { Pressable } from '@/ui/components/controls/pressable';
import { Icon } from '@/ui/components/icon';
import { Grid } from '@/ui/components/layout/grid';
import { Section } from '@/ui/components/layout/section';
import { Text } from '@/ui/components/text';

import type { CommandSection } from '../command-section';
import { COMMAND_SECTIONS } from '../sections';

const MAX_SUGGESTION_COUNT = 8;

interface SectionSuggestionsProps {
  connectedSections: CommandSection[];
  columnCount: number;
}

/** The sections that have no service yet. Each opens the service picker at its capability. */
export function SectionSuggestions({ connectedSections, columnCount }: SectionSuggestionsProps): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const sections = difference(COMMAND_SECTIONS, connectedSections).slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Section title={formatMessage('command.connectMore')}>
      <Grid columnCount={columnCount}>
        {sections.map(({ capability, icon, titleId, noServiceId }) => (
          <Pressable
            key={capability}
            accessibilityHint={formatMessage(noServiceId)}
            style={styles.suggestion}
            onPress={() => router.push({ pathname: '/services', params: { capability } })}
          >
            <View style={styles.icons}>
              <Icon icon={icon} size={18} color="textSecondary" />
              <Icon icon={Plus} size={18} color="accent" />
            </View>
            <Text variant="label">{formatMessage(titleId)}</Text>
          </Pressable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  suggestion: {
    flexGrow: 1,
    gap: theme.spacing.sm,
    padding: 13,
    borderWidth: 1,
    borderColor: theme.colors.surfaceRaised,
    borderRadius: theme.radii.card,
    borderCurve: 'continuous',
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
