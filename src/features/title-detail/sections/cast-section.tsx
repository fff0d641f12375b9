import type { Credit } from '@media-control/services/model/title';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useImageSource } from '@/connections/image-source';
import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { useFullBleedScrollProps } from '@/ui/components/layout/use-full-bleed-scroll-props';
import { Avatar } from '@/ui/components/media/avatar';
import { Text } from '@/ui/components/text';

import { useTitleLayout } from '../use-title-layout';

const MAX_ACTOR_COUNT = 15;
const PORTRAIT_SIZE = 72;

export function CastSection({ credits }: { credits: Credit[] }): ReactNode {
  const { formatMessage } = useI18n();
  const { hasTwoColumns } = useTitleLayout();
  const scrollProps = useFullBleedScrollProps();
  const cards = credits
    .filter(({ role }) => role === 'actor')
    .slice(0, MAX_ACTOR_COUNT)
    .map((actor, index) => <ActorCard key={index} actor={actor} />);

  if (cards.length === 0) {
    return null;
  }
  return (
    <Section size="large" title={formatMessage('title.cast')}>
      {hasTwoColumns ? (
        <View style={[styles.cards, styles.grid]}>{cards}</View>
      ) : (
        <ScrollView {...scrollProps}>
          <View style={styles.cards}>{cards}</View>
        </ScrollView>
      )}
    </Section>
  );
}

function ActorCard({ actor }: { actor: Credit }): ReactNode {
  const source = useImageSource(actor.portrait);

  return (
    <View accessible style={styles.card}>
      <Avatar name={actor.name} source={source} size={PORTRAIT_SIZE} tone="neutral" />
      <Text variant="captionStrong" align="center" numberOfLines={2} style={styles.name}>
        {actor.name}
      </Text>
      <Text variant="footnote" color="textSecondary" align="center" numberOfLines={2}>
        {actor.character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  cards: { flexDirection: 'row', gap: theme.spacing.md },
  grid: { flexWrap: 'wrap' },
  card: { width: { compact: 88 * runtime.fontScale, wide: 108 * runtime.fontScale }, alignItems: 'center' },
  name: { paddingTop: 6 },
}));
