import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import tmdbLogo from 'simple-icons/icons/themoviedatabase.svg';

import { useI18n } from '@/i18n/use-i18n';
import { Section } from '@/ui/components/layout/section';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListGroup } from '@/ui/components/lists/list-group';
import { ListRow } from '@/ui/components/lists/list-row';
import { Text } from '@/ui/components/text';
import { useNativeViews } from '@/ui/native-views/native-views';
import licences from '@assets/licences.json';

const LOGO_STYLE = { width: 40, height: 40 };

export function CreditsSection(): ReactNode {
  const router = useRouter();
  const { Image } = useNativeViews();
  const { formatMessage } = useI18n();
  const { colors } = useUnistyles().theme;

  return (
    <Section title={formatMessage('about.credits')}>
      <ListGroup>
        <View style={styles.attribution}>
          <Image source={tmdbLogo} tintColor={colors.text} style={LOGO_STYLE} />
          <Text variant="caption" color="textSecondary" style={styles.notice}>
            {formatMessage('about.tmdb')}
          </Text>
        </View>
        {licences.map(({ name, licenceName }) => (
          <ListRow
            key={name}
            title={name}
            value={licenceName}
            onPress={() => router.push({ pathname: '/settings/licence', params: { name } })}
          />
        ))}
      </ListGroup>
      <Footnote>{formatMessage('about.trademarks')}</Footnote>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  attribution: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, padding: theme.spacing.lg },
  notice: { flex: 1 },
}));
