import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Baby from 'lucide-react-native/icons/baby';
import Film from 'lucide-react-native/icons/film';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ServiceLogo } from '@/features/services/service-logo';
import { useI18n } from '@/i18n/use-i18n';
import { Icon } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { IconTile } from '@/ui/components/status/icon-tile';
import { Text } from '@/ui/components/text';

const EXAMPLES = [
  { name: 'anime', icon: Sparkles, tone: 'accent', serviceType: 'sonarr' },
  { name: 'recent', icon: Film, tone: 'warning', serviceType: 'radarr' },
  { name: 'family', icon: Baby, tone: 'success', serviceType: 'radarr' },
] as const;

const TILE_SIZE = 28;

/** Three example rules, each from a kind of title to a server. */
export function RoutingIllustration(): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View aria-hidden style={styles.examples}>
      {EXAMPLES.map(({ name, icon, tone, serviceType }) => (
        <View key={name} style={styles.example}>
          <ExampleCard
            tile={<IconTile icon={icon} tone={tone} size={TILE_SIZE} />}
            label={formatMessage(`routing.example.${name}.titles`)}
          />
          <Icon icon={ArrowRight} size={16} color="textSecondary" />
          <ExampleCard
            tile={<ServiceLogo type={serviceType} size={TILE_SIZE} />}
            label={formatMessage(`routing.example.${name}.server`)}
          />
        </View>
      ))}
    </View>
  );
}

function ExampleCard({ tile, label }: { tile: ReactNode; label: string }): ReactNode {
  return (
    <Card isPadded={false} style={styles.card}>
      {tile}
      <Text variant="captionStrong" numberOfLines={2} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  examples: { width: '100%', maxWidth: 360, gap: theme.spacing.sm },
  example: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    height: theme.sizes.row,
    paddingLeft: 11,
    paddingRight: 6,
  },
  label: { flex: 1 },
}));
