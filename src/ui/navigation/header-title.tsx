import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../components/text';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

const MAX_CAPTION_WIDTH = 220;

export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** The subtitle of a large title, as an item of the bar. */
export function HeaderCaption({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  caption: { maxWidth: MAX_CAPTION_WIDTH },
});
