import type { Credit } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { Grid } from '@/ui/components/layout/grid';
import { Section } from '@/ui/components/layout/section';
import { useFullBleedScrollProps } from '@/ui/components/layout/use-full-bleed-scroll-props';
import { Avatar } from '@/ui/components/media/avatar';
import { Text } from '@/ui/components/text';

import { useTitleLayout } from '../use-title-layout';

const MAX_ACTOR_COUNT = 15;
const PORTRAIT_SIZES = { card: 72, row: 52 };

export function CastSection({ credits }: { credits: Credit[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { hasTwoColumns } = useTitleLayout();
  const scrollProps = useFullBleedScrollProps();
  const cards = credits
    .filter(({ role }) => role === 'actor')
    .slice(0, MAX_ACTOR_COUNT)
    .map((actor, index) => <Actor key={index} actor={actor} layout={hasTwoColumns ? 'row' : 'card'} />);

  if (cards.length === 0) {
    return null;
  }
  return (
    <Section size="large" title={formatMessage('title.cast')}>
      {hasTwoColumns ? (
        <Grid columnCount={2}>{cards}</Grid>
      ) : (
        <ScrollView {...scrollProps}>
          <View style={styles.cards}>{cards}</View>
        </ScrollView>
      )}
    </Section>
  );
}

function Actor({ actor, layout }: { actor: Credit; layout: 'card' | 'row' }): ReactNode {
  const source = useImageSource(actor.portrait);
  const align = layout === 'card' ? 'center' : undefined;

  return (
    <View accessible style={styles[layout]}>
      <Avatar name={actor.name} source={source} size={PORTRAIT_SIZES[layout]} tone="neutral" />
      <View style={styles.names}>
        <Text variant="captionStrong" align={align} numberOfLines={2}>
          {actor.name}
        </Text>
        <Text variant="footnote" color="textSecondary" align={align} numberOfLines={2}>
          {actor.character}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  cards: { flexDirection: 'row', gap: theme.spacing.md },
  card: { width: { compact: 88 * runtime.fontScale, wide: 112 * runtime.fontScale }, alignItems: 'center', gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flexShrink: 1, maxWidth: '100%' },
}));
