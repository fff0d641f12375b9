import { chunk } from 'es-toolkit/array/chunk';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';

import { COMMAND_SECTIONS } from '../sections';

const COLUMN_COUNT = 4;

/** The icon of each section, as the tiles that an empty Overview could show. */
export function SectionIllustration(): ReactNode {
  return (
    <View style={styles.rows}>
      {chunk(COMMAND_SECTIONS, COLUMN_COUNT).map((sections, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {sections.map(({ capability, icon }) => (
            <Card key={capability}>
              <Icon icon={icon} size={26} color="accent" />
            </Card>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  rows: { alignItems: 'center', gap: theme.spacing.sm },
  row: { flexDirection: 'row', gap: theme.spacing.sm },
}));
