import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useSampleMode } from '@/features/settings/use-sample-mode';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Text } from '@/ui/components/text';
import { useIsNarrow } from '@/ui/theme/use-is-narrow';
import { useIsWide } from '@/ui/theme/use-is-wide';

export function WelcomePanel(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const isWide = useIsWide();
  const phoneTitleVariant = useIsNarrow() ? 'title' : 'largeTitle';
  const { isSwitching, toggleSampleMode } = useSampleMode();

  return (
    <View style={styles.panel}>
      <Text role="heading" variant={isWide ? 'display' : phoneTitleVariant} color="onArtwork">
        {formatMessage('onboarding.title')}
      </Text>
      <Text variant="paragraph" color="onArtworkSecondary">
        {formatMessage('onboarding.message')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="artworkAccent"
          icon={Plus}
          label={formatMessage('serviceState.addService')}
          onPress={() => router.push('/services')}
        />
        <Button
          variant="artworkSecondary"
          icon={ScanLine}
          label={formatMessage('scanner.title')}
          onPress={() => router.push('/scanner')}
          style={styles.scanButton}
        />
        <View style={styles.links}>
          <Button
            variant="artworkPlain"
            label={formatMessage('sampleMode.enter')}
            isLoading={isSwitching}
            onPress={toggleSampleMode}
            style={styles.link}
          />
          <Button
            variant="artworkPlain"
            label={formatMessage('sync.onboarding')}
            onPress={() => router.push('/sync')}
            style={styles.link}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: theme.spacing.sm,
    padding: { compact: theme.spacing.xl, wide: 56 },
    paddingTop: { compact: 0, wide: 56 },
  },
  scanButton: { borderWidth: 0, backgroundColor: theme.colors.artworkBorder },
  actions: { gap: theme.spacing.md, paddingTop: theme.spacing.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, paddingHorizontal: theme.spacing.xs },
}));
