import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SHOWCASE_POSTERS } from '@/connections/showcase-posters';
import { useI18n } from '@/i18n/use-i18n';
import { PosterWall } from '@/ui/components/media/poster-wall';
import { Scrim } from '@/ui/components/media/scrim';
import { Text } from '@/ui/components/text';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';
import { useContentWidthStyle } from '@/ui/navigation/use-screen-scroll-props';
import { useScrollThreshold } from '@/ui/navigation/use-scroll-threshold';

import { BenefitList } from './benefit-list';

const OPAQUE_HEADER_OFFSET = 40;

interface PaywallLayoutProps {
  headline: string;
  /** Shown below the scroll view. */
  footer?: ReactNode;
  /** Whether a checkout failure's banner takes part of the height. */
  hasBanner?: boolean;
  children: ReactNode;
}

/** Artwork, `headline` and the benefits above `children`. The artwork takes the height that is left over. */
export function PaywallLayout({ headline, footer, hasBanner = false, children }: PaywallLayoutProps): ReactNode {
  const productName = useI18n().formatMessage('paywall.productName');
  const widthStyle = useContentWidthStyle('readable');
  const { isPastThreshold, onScroll } = useScrollThreshold(OPAQUE_HEADER_OFFSET);

  return (
    <>
      <ScreenHeader variant="overlay" title={productName} isOpaque={isPastThreshold} />
      <ScrollScreen width="edgeToEdge" gap={0} isUnderHeader onScroll={onScroll}>
        <View style={styles.artwork}>
          <PosterWall sources={SHOWCASE_POSTERS} posterWidth={84} />
          <Scrim edge="top" extent={120} opacity={0.8} />
        </View>
        <View style={[styles.content, widthStyle]}>
          <View style={styles.introduction}>
            <Text variant="label" color="accent">
              {productName}
            </Text>
            <Text role="heading" variant="title">
              {headline}
            </Text>
            <BenefitList hasBanner={hasBanner} />
          </View>
          {children}
        </View>
      </ScrollScreen>
      {footer}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  artwork: { flexGrow: 1, minHeight: { compact: 150, wide: 120 }, backgroundColor: theme.colors.artworkScrim },
  content: {
    gap: theme.spacing.sm,
    marginTop: -theme.radii.sheet,
    paddingTop: theme.spacing.xl,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.background,
  },
  introduction: { gap: theme.spacing.xxs, paddingHorizontal: theme.spacing.xs },
}));
