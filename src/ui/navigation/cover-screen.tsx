import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { IconComponent } from '../components/icon';
import { Artwork } from '../components/media/artwork';
import { type ArtworkSource, CoverImage } from '../components/media/cover-image';
import { Scrim } from '../components/media/scrim';
import { Text } from '../components/text';
import { useIsWide } from '../theme/use-is-wide';
import { ScreenHeader } from './screen-header';
import { ScrollScreen } from './scroll-screen';
import type { ScreenScrollOptions } from './use-screen-scroll-props';
import { useScrollThreshold } from './use-scroll-threshold';

const COVER_WIDTH = { compact: 176, wide: 232 };
const BLUR_RADIUS = 40;
const HEADER_CLEARANCE = { compact: 64, wide: 88 };
/** The scroll offset at which the header hides the backdrop and shows the title. */
const OPAQUE_HEADER_OFFSET = 120;

interface CoverScreenProps extends Pick<ScreenScrollOptions, 'onRefresh'> {
  source: ArtworkSource | undefined;
  shape: 'poster' | 'square';
  placeholderIcon: IconComponent;
  title: string;
  subtitle?: string;
  details?: string;
  children: ReactNode;
}

export function useCoverWidth(): number {
  return useIsWide() ? COVER_WIDTH.wide : COVER_WIDTH.compact;
}

/** The header and body of a screen about something that has a cover but no backdrop. The blurred cover replaces it. */
export function CoverScreen({
  source,
  shape,
  placeholderIcon,
  title,
  subtitle,
  details,
  onRefresh,
  children,
}: CoverScreenProps): ReactNode {
  const isWide = useIsWide();
  const headerHeight = useSafeAreaInsets().top + HEADER_CLEARANCE[isWide ? 'wide' : 'compact'];
  const coverWidth = useCoverWidth();
  const { isPastThreshold, onScroll } = useScrollThreshold(OPAQUE_HEADER_OFFSET);
  const align = isWide ? undefined : 'center';

  return (
    <>
      <ScreenHeader variant="overlay" title={title} isOpaque={isPastThreshold} />
      <ScrollScreen width="edgeToEdge" isUnderHeader onScroll={onScroll} onRefresh={onRefresh}>
        <View style={[styles.hero, { paddingTop: headerHeight }]}>
          <View aria-hidden style={styles.backdrop}>
            <CoverImage source={source} blurRadius={BLUR_RADIUS} fallback={null} />
            <Scrim edge="top" extent={2 * headerHeight} opacity={0.5} />
          </View>
          <Scrim color="background" extent={isWide ? '100%' : '80%'} />
          <Artwork shape={shape} width={coverWidth} source={source} placeholderIcon={placeholderIcon} />
          <View style={styles.titles}>
            <Text role="heading" variant={isWide ? 'display' : 'title'} align={align}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="bodyLarge" align={align}>
                {subtitle}
              </Text>
            )}
            {Boolean(details) && (
              <Text variant="caption" color="textSecondary" align={align}>
                {details}
              </Text>
            )}
          </View>
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: {
    flexDirection: { compact: 'column', wide: 'row' },
    alignItems: { compact: 'center', wide: 'flex-end' },
    gap: { compact: theme.spacing.lg, wide: theme.spacing.xl },
    paddingBottom: { compact: 0, wide: theme.spacing.md },
    paddingHorizontal: theme.screenInset,
  },
  // Pixel rounding would otherwise leave the image's last row uncovered by the scrim.
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 1, left: 0, overflow: 'hidden' },
  titles: { flexShrink: 1, maxWidth: '100%', gap: theme.spacing.xs },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.screenInset },
}));
