import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../text';
import { type ArtworkSource, CoverImage } from './cover-image';

interface AvatarProps {
  name: string;
  source?: ArtworkSource;
  size?: number;
  /** `accent` is for the current viewer; `neutral` is for anyone else. */
  tone?: 'accent' | 'neutral';
}

const FONT_SIZE_RATIO = 0.44;

/** A person's picture, or the initial of `name`. Hidden from screen readers. */
export function Avatar({ name, source, size = 30, tone = 'accent' }: AvatarProps): ReactNode {
  // Destructuring reads a whole code point, where name[0] would split a surrogate pair.
  const [initial] = name.trim().toUpperCase();
  const fallback = (
    <Text
      variant="heading"
      color={tone === 'accent' ? 'onAccent' : 'textSecondary'}
      allowFontScaling={false}
      style={styles.initial(size)}
    >
      {initial}
    </Text>
  );

  return (
    <View role="img" aria-hidden style={[styles.circle(size), styles[tone]]}>
      <CoverImage source={source} fallback={fallback} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
  }),
  accent: { backgroundColor: theme.colors.accent },
  neutral: { backgroundColor: theme.colors.surfaceRaised },
  initial: (size: number) => ({ fontSize: size * FONT_SIZE_RATIO, lineHeight: size, letterSpacing: 0 }),
}));
