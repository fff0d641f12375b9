import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { radii } from '../../theme/tokens';
import { Icon, type IconComponent } from '../icon';
import { Text } from '../text';
import { ASPECT_RATIOS, type CardShape } from './card-layout';
import { type ArtworkSource, CoverImage } from './cover-image';

const MAX_THUMBNAIL_WIDTH = 72;
const HERO_POSITION = { top: '15%', left: '50%' } as const;

interface ArtworkProps {
  source: ArtworkSource | undefined;
  /** `fill` and `hero` cover the parent and have square corners. `hero` crops little of the top, where faces are. */
  shape: CardShape | 'fill' | 'hero';
  /** Defaults to the parent's width. */
  width?: number;
  /** Shown on the placeholder. */
  title?: string;
  placeholderIcon?: IconComponent;
  style?: ViewProps['style'];
  /** Drawn over the image. */
  children?: ReactNode;
}

/** The image is hidden from screen readers: the adjacent text names the title. */
export function Artwork({
  source,
  shape,
  width,
  title,
  placeholderIcon = Clapperboard,
  style,
  children,
}: ArtworkProps): ReactNode {
  const isThumbnail = width !== undefined && width <= MAX_THUMBNAIL_WIDTH;
  const shapeStyle =
    shape === 'fill' || shape === 'hero'
      ? styles.fill
      : styles.card(ASPECT_RATIOS[shape], radii[isThumbnail ? 'thumbnail' : shape], width ?? '100%');
  const placeholder = (
    <View style={styles.placeholder}>
      <Icon icon={placeholderIcon} size={isThumbnail ? 18 : 26} strokeWidth={1.5} color="textSecondary" />
      {!isThumbnail && title !== undefined && (
        <Text variant="footnoteStrong" color="textSecondary" align="center" numberOfLines={3} allowFontScaling={false}>
          {title}
        </Text>
      )}
    </View>
  );

  return (
    <View style={[styles.frame, shapeStyle, style]}>
      <View aria-hidden style={styles.fill}>
        <CoverImage
          source={source}
          fallback={placeholder}
          contentPosition={shape === 'hero' ? HERO_POSITION : undefined}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { overflow: 'hidden', backgroundColor: theme.colors.surfaceRaised },
  card: (aspectRatio: number, borderRadius: number, width: number | '100%') => ({
    width,
    aspectRatio,
    borderRadius,
    borderCurve: 'continuous',
  }),
  fill: { position: 'absolute', inset: 0 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.sm,
  },
}));
