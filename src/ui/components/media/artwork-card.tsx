import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHasLargeText } from '../../theme/use-font-scale';
import { Pressable } from '../controls/pressable';
import type { IconComponent } from '../icon';
import { joinLabels } from '../join-labels';
import { Text } from '../text';
import { Artwork } from './artwork';
import { CARD_GAP, type CardShape } from './card-layout';
import { type CardBadge, CornerBadge } from './corner-badge';
import type { ArtworkSource } from './cover-image';

export interface CardContentProps {
  source: ArtworkSource | undefined;
  title: string;
  subtitle?: string;
  badge?: CardBadge;
  placeholderIcon?: IconComponent;
  onPress: () => void;
}

interface ArtworkCardProps extends CardContentProps {
  shape: CardShape;
  /** Drawn over the artwork. */
  children?: ReactNode;
}

/** The layout of PosterCard and BackdropCard. It takes the width of its parent. */
export function ArtworkCard({
  shape,
  source,
  title,
  subtitle,
  badge,
  placeholderIcon,
  onPress,
  children,
}: ArtworkCardProps): ReactNode {
  const lineCount = useHasLargeText() ? 2 : 1;

  return (
    <Pressable aria-label={joinLabels([title, subtitle, badge?.label])} onPress={() => onPress()} style={styles.card}>
      <Artwork shape={shape} source={source} title={title} placeholderIcon={placeholderIcon} style={styles.artwork}>
        {children}
        {badge && <CornerBadge badge={badge} />}
      </Artwork>
      <Text variant={shape === 'poster' ? 'captionStrong' : 'label'} numberOfLines={lineCount}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <View style={styles.subtitle}>
          <Text
            variant={shape === 'poster' ? 'footnote' : 'caption'}
            color="textSecondary"
            numberOfLines={lineCount}
            // Android truncates the middle of a single line only.
            ellipsizeMode={shape === 'poster' && lineCount === 1 ? 'middle' : 'tail'}
          >
            {subtitle}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 1, borderRadius: theme.radii.poster },
  artwork: { marginBottom: 6 },
  // A status with a percentage is slightly wider than a poster, and may use most of the gap.
  subtitle: { marginRight: theme.spacing.xxs - CARD_GAP },
}));
