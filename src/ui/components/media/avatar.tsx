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

const MAX_INITIAL_COUNT = 2;
const FONT_SIZE_RATIOS = { oneInitial: 0.44, twoInitials: 0.36 };

function listInitials(name: string): string[] {
  const words = name.trim().toUpperCase().split(/\s+/, MAX_INITIAL_COUNT);
  // Destructuring reads a whole code point, where word[0] would split a surrogate pair.
  return words.map(([initial = '']) => initial);
}

/** A person's picture, or the initials of `name`. Hidden from screen readers. */
export function Avatar({ name, source, size = 30, tone = 'accent' }: AvatarProps): ReactNode {
  const initials = listInitials(name);
  const fontSize = size * FONT_SIZE_RATIOS[initials.length === 1 ? 'oneInitial' : 'twoInitials'];
  const fallback = (
    <Text
      variant="heading"
      color={tone === 'accent' ? 'onAccent' : 'textSecondary'}
      allowFontScaling={false}
      style={styles.initials(size, fontSize)}
    >
      {initials.join('')}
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
  initials: (size: number, fontSize: number) => ({ fontSize, lineHeight: size, letterSpacing: 0 }),
}));
