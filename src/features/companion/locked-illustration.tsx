import ContainerIcon from 'lucide-react-native/icons/container';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconComponent } from '@/ui/components/icon';
import { Card } from '@/ui/components/layout/card';
import { Grid } from '@/ui/components/layout/grid';
import { IconTile } from '@/ui/components/status/icon-tile';
import { SegmentBar } from '@/ui/components/status/segment-bar';
import type { Tone } from '@/ui/theme/themes';

import { LIVE_VIEW_ICONS } from './live-views';

const TILES: { icon: IconComponent; tones: [Tone, ...Tone[]] }[] = [
  { icon: ContainerIcon, tones: ['success', 'success', 'success', 'success', 'neutral'] },
  { icon: LIVE_VIEW_ICONS.stacks, tones: ['accent', 'accent', 'accent'] },
  { icon: LIVE_VIEW_ICONS.volumes, tones: ['accent', 'neutral'] },
  { icon: LIVE_VIEW_ICONS.updates, tones: ['warning', 'warning', 'neutral', 'neutral'] },
];

/** Miniatures of the four live views behind a padlock. */
export function LockedIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.illustration}>
      <Grid columnCount={2}>
        {TILES.map(({ icon, tones }, index) => (
          <Card key={index} style={styles.tile}>
            <View style={styles.icon}>
              <IconTile icon={icon} tone={tones[0]} size={40} />
            </View>
            <SegmentBar tones={tones} />
          </Card>
        ))}
      </Grid>
      <View style={styles.lock}>
        <Icon icon={Lock} size={22} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  illustration: { width: 248, justifyContent: 'center' },
  tile: { gap: 14 },
  icon: { alignSelf: 'center' },
  lock: {
    position: 'absolute',
    alignSelf: 'center',
    padding: theme.spacing.md,
    borderWidth: 6,
    borderRadius: theme.radii.pill,
    borderColor: theme.colors.background,
    backgroundColor: theme.colors.accent,
  },
}));
