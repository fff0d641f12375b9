import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../components/text';

// The height of the native bar does not grow with the text.
const MAX_FONT_SCALE = 1.15;

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
});
