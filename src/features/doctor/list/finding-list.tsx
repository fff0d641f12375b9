import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Finding } from '@/database/schema/findings';
import { usePosterIndexRefresh } from '@/features/downloads/entries/use-poster-index-refresh';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/components/controls/button';
import { Section } from '@/ui/components/layout/section';

import { FindingCard } from './finding-card';

const PAGE_SIZE = 10;

export function FindingList({ findings }: { findings: Finding[] }): ReactNode {
  const { formatMessage } = useI18n();
  const [cardCount, setCardCount] = useState(PAGE_SIZE);
  const hasUntrackedDownload = findings.some(({ diagnosis: { subject } }) => subject && !subject.queueItem);
  usePosterIndexRefresh({ isEnabled: hasUntrackedDownload });

  return (
    <Section title={formatMessage('doctor.shortcut', { count: findings.length })}>
      <View style={styles.cards}>
        {findings.slice(0, cardCount).map((finding) => (
          <FindingCard key={finding.id} finding={finding} />
        ))}
      </View>
      {findings.length > cardCount && (
        <Button
          variant="plain"
          label={formatMessage('title.showMore')}
          onPress={() => setCardCount(cardCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  cards: { gap: theme.spacing.md },
}));
