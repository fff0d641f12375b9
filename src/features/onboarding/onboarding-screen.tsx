import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { SHOWCASE_POSTERS } from '@/connections/showcase-posters';
import { PosterWall } from '@/ui/components/media/poster-wall';
import { Scrim } from '@/ui/components/media/scrim';
import { useIsWide } from '@/ui/theme/use-is-wide';

import { WelcomePanel } from './welcome-panel';

/** Uses only the artwork colours, which are dark in every theme. */
export function OnboardingScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWide();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentInsetAdjustmentBehavior="never" contentContainerStyle={{ flexGrow: 1 }}>
        <View style={styles.panes}>
          <View style={styles.artwork}>
            <View style={styles.posters}>
              <PosterWall sources={SHOWCASE_POSTERS} posterWidth={isWide ? 176 : 114} />
            </View>
            <Scrim edge="top" extent={insets.top * 2.5} opacity={0.8} />
            <Scrim edge={isWide ? 'left' : 'bottom'} extent="34%" />
          </View>
          <View style={[styles.welcome, { paddingBottom: insets.bottom, paddingLeft: insets.left }]}>
            <WelcomePanel />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.artworkScrim },
  panes: { flexGrow: 1, flexDirection: { compact: 'column', wide: 'row-reverse' } },
  artwork: { flexGrow: 1, minHeight: 200 },
  // Pixel rounding would otherwise leave the posters' last row uncovered by the scrim.
  posters: { flex: 1, marginBottom: { compact: 1, wide: 0 } },
  welcome: { justifyContent: 'center', width: { compact: '100%', wide: '58%' }, maxWidth: { wide: 540 } },
}));
